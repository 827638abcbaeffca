import { randomUUID } from "node:crypto";
import { addDays, instantAt, MINUTE } from "../../src/helpers/japanTime.js";
import { CAST } from "../demo/cast.js";
import { addDemoFile } from "../files/attachments.js";
import { announceMessage, storeMessage } from "./messages.js";

const SUPPLIES = {
  name: "衛生用品の在庫.txt",
  mime: "text/plain",
  bytes: Buffer.from(
    "\uFEFF手袋 M：2箱\n手袋 L：1箱\nマスク：8箱\n消毒液：3本\n",
  ),
};

// A line is [sender, when, text, file]; `when` is [days ago, time], or minutes before now.
const ROOMS = [
  {
    name: "2階フロア 申し送り",
    members: ["visitor", "leader", "carer", "newcomer", "nurse"],
    unread: 3,
    lines: [
      [
        "leader",
        [2, "17:10"],
        "今週から入浴の順番が変わります。ステーションの掲示をご確認ください。",
      ],
      ["carer", [2, "17:24"], "承知しました。"],
      [
        "nurse",
        [1, "09:05"],
        "おはようございます。乾燥が続いていますので、こまめな水分補給の声かけをお願いします。",
      ],
      ["nurse", [1, "09:06"], "加湿器の給水は10時と15時です。"],
      [
        "visitor",
        [1, "09:20"],
        "ありがとうございます。加湿器を1台追加で手配しました。午後に届きます。",
      ],
      ["newcomer", [1, "15:42"], "加湿器が届きました。食堂に置いています。"],
      ["visitor", [1, "15:50"], "助かります👍"],
      ["carer", 42, "手袋の残りが少なくなっています。在庫を数えました。"],
      ["carer", 41, "", SUPPLIES],
      ["leader", 12, "体験さん、発注をお願いできますか？"],
    ],
  },
  {
    members: ["visitor", "director"],
    unread: 1,
    lines: [
      ["director", [1, "11:30"], "家族会の案内状、文面はできましたか？"],
      [
        "visitor",
        [1, "11:48"],
        "はい、例田さんが作成済みです。私の確認後にお渡しします。",
      ],
      [
        "director",
        75,
        "ありがとうございます。消防設備点検の報告書も、今日中にお願いします。",
      ],
    ],
  },
  {
    name: "全体連絡",
    members: Object.keys(CAST),
    unread: 0,
    lines: [
      [
        "director",
        [4, "08:30"],
        "感染症対策研修を来週行います。全員参加でお願いします。",
      ],
      [
        "nurse",
        [4, "08:52"],
        "事前資料はこちらです（https://example.com/kenshu）。10分ほどで読めます。",
      ],
      ["clerk", [1, "13:15"], "来月の勤務希望は、今週中に提出をお願いします。"],
      [
        "visitor",
        [1, "13:31"],
        "取りまとめは私が担当します。不明な点があればご連絡ください。",
      ],
    ],
  },
  {
    name: "デイサービス 送迎",
    members: ["visitor", "driver", "clerk"],
    unread: 0,
    lines: [
      ["driver", [3, "08:12"], "駅前が工事中のため、2号車は10分ほど遅れます。"],
      ["visitor", [3, "08:14"], "了解です。ご家族には事務所から連絡します。"],
      ["driver", [3, "09:03"], "全員到着しました。"],
    ],
  },
];

function addRoom(context, { name = "", members, unread, lines }) {
  const { db, now, today } = context;
  const memberIds = members.map((member) => CAST[member].id);
  const timeOf = (when) =>
    Array.isArray(when)
      ? instantAt(addDays(today, -when[0]), when[1])
      : new Date(Date.parse(now) - when * MINUTE).toISOString();
  const { id } = db.insert("rooms", {
    id: randomUUID(),
    name,
    pairKey: name ? null : [...memberIds].sort().join(),
    lastMessageAt: "",
  });
  const messages = lines.map(([sender, when, body, file]) =>
    storeMessage(db, db.find("rooms", id), {
      senderId: CAST[sender].id,
      body,
      createdAt: timeOf(when),
      clientId: randomUUID(),
      attachmentFileId:
        file &&
        addDemoFile(context, {
          ...file,
          ownerId: CAST[sender].id,
          purpose: "chat",
        }).id,
    }),
  );
  const behind = { [CAST.visitor.id]: unread, [CAST.clerk.id]: 1 };
  for (const userId of memberIds)
    db.insert("roomMembers", {
      roomId: id,
      userId,
      lastReadAt: messages.at(-1 - (behind[userId] ?? 0)).createdAt,
    });
  if (unread > 0)
    announceMessage(
      {
        ...context,
        user: CAST[lines.at(-1)[0]],
        now: messages.at(-1).createdAt,
      },
      { id, name },
      [CAST.visitor.id],
    );
}

export function demo(context) {
  for (const room of ROOMS) addRoom(context, room);
}
