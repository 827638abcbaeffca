import { addDays, HOUR } from "../../src/helpers/japanTime.js";
import { CAST } from "../demo/cast.js";
import { addDemoFile } from "../files/attachments.js";
import { pdfOf } from "../files/demoContent.js";
import { derivedId } from "../seed/ids.js";
import { createDraft, decide, submit, withdraw } from "./workflow.js";

const required = (name, label, type, more) => ({
  name,
  label,
  type,
  required: true,
  ...more,
});
const optional = (name, label, type) => ({
  name,
  label,
  type,
  required: false,
});

const TYPES = {
  leave: [
    "休暇申請",
    ["leader", "visitor"],
    [
      required("kind", "休暇の種類", "select", {
        options: ["有給休暇", "半日休暇", "特別休暇", "振替休日"],
      }),
      required("date", "取得日", "date"),
      optional("reason", "理由", "textarea"),
    ],
  ],
  expense: [
    "経費精算",
    ["visitor", "director"],
    [
      required("purpose", "内容", "text"),
      required("amount", "金額", "number", { unit: "円" }),
      required("date", "支払日", "date"),
      optional("receipt", "領収書", "file"),
    ],
  ],
  overtime: [
    "時間外勤務申請",
    ["visitor"],
    [
      required("date", "勤務日", "date"),
      required("until", "終了予定", "time"),
      required("reason", "理由", "textarea"),
    ],
  ],
  purchase: [
    "備品購入申請",
    ["clerk", "director"],
    [
      required("item", "品名", "text"),
      required("amount", "見積金額", "number", { unit: "円" }),
      optional("urgent", "至急", "checkbox"),
      optional("reason", "購入理由", "textarea"),
    ],
  ],
};

// Each is [type, applicant, hours ago, values, what happened after the draft].
const stories = (day, receipt) => [
  [
    "purchase",
    "visitor",
    220,
    { item: "ラミネーター", amount: 8980, reason: "掲示物の作成に使います。" },
    ["submit", "approve", ["approve", "事務用品費で処理してください。"]],
  ],
  [
    "overtime",
    "nurse",
    150,
    { date: day(-6), until: "19:00", reason: "受診の付き添いのため。" },
    ["submit", "approve"],
  ],
  [
    "purchase",
    "visitor",
    120,
    { item: "加湿器 3台", amount: 59400, urgent: true },
    ["submit", ["reject", "2社分の見積書を添えて、もう一度申請してください。"]],
  ],
  [
    "leave",
    "driver",
    100,
    { kind: "半日休暇", date: day(3) },
    ["submit", "withdraw"],
  ],
  [
    "leave",
    "carer",
    76,
    { kind: "有給休暇", date: day(9), reason: "子どもの学校行事のため。" },
    ["submit", ["approve", "当日のシフトは調整済みです。"]],
  ],
  [
    "expense",
    "driver",
    28,
    {
      purpose: "送迎車のガソリン代",
      amount: 6420,
      date: day(-2),
      receipt: [receipt.id],
    },
    ["submit"],
  ],
  [
    "purchase",
    "visitor",
    22,
    {
      item: "非接触体温計 2本",
      amount: 12800,
      reason: "玄関用の1本が故障したため。",
    },
    ["submit"],
  ],
  [
    "overtime",
    "newcomer",
    3,
    { date: day(1), until: "19:30", reason: "月末の記録整理のため。" },
    ["submit"],
  ],
  ["purchase", "visitor", 1, { item: "レクリエーション用の画用紙" }, []],
];

export function demo(context) {
  const typeId = (name) => derivedId("demo", "applicationType", name);
  for (const [key, [name, chain, fields]] of Object.entries(TYPES))
    context.db.insert("applicationTypes", {
      id: typeId(key),
      name,
      fields,
      approverChain: chain.map((who) => CAST[who].id),
    });

  const receipt = addDemoFile(context, {
    name: "領収書.pdf",
    ownerId: CAST.driver.id,
    purpose: "application",
    bytes: pdfOf("領収書（見本）", "レギュラーガソリン", "合計 6,420円"),
  });
  const day = (days) => addDays(context.today, days);
  for (const [type, applicant, hoursAgo, values, events] of stories(
    day,
    receipt,
  )) {
    const actingAs = (who, hoursLater = 0) => ({
      ...context,
      user: CAST[who],
      now: new Date(
        Date.parse(context.now) - (hoursAgo - hoursLater) * HOUR,
      ).toISOString(),
    });
    const { id } = createDraft(actingAs(applicant), {
      typeId: typeId(type),
      values,
    });
    const [, chain] = TYPES[type];
    events.forEach((event, index) => {
      const [decision, comment] = [event].flat();
      const step = index - 1;
      if (event === "submit") submit(actingAs(applicant), id);
      else if (event === "withdraw") withdraw(actingAs(applicant, index), id);
      else
        decide(actingAs(chain[step], index * 2), id, {
          step,
          decision,
          comment,
        });
    });
  }
}
