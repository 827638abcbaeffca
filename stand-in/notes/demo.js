import { HOUR } from "../../src/helpers/japanTime.js";
import { derivedId } from "../seed/ids.js";

const NOTES = [
  [
    2,
    "朝礼で伝えること",
    "・インフルエンザが流行しています。出勤前の検温を忘れずに\n・送迎車の2号車は点検のため午後から使えません\n・勤務希望は今週の金曜日まで",
  ],
  [
    26,
    "家族会の準備",
    "会場は1階の食堂。椅子は40脚。\n\n□ 案内状の発送\n□ お茶とお菓子の手配\n□ 駐車場の案内係を2名決める",
  ],
  [
    75,
    "",
    "備品の在庫\n使い捨て手袋(M) 残り3箱\n消毒液 残り2本\nコピー用紙は来週届く予定",
  ],
  [
    200,
    "研修メモ：移乗介助",
    "声をかけてから動く。\n足を肩幅に開き、腰を落とす。\n持ち上げずに、体重の移動で支える。",
  ],
];

export function demo({ db, user, now }) {
  for (const [hoursAgo, title, body] of NOTES)
    db.insert("notes", {
      id: derivedId("demo", "note", body),
      ownerId: user.id,
      title,
      body,
      updatedAt: new Date(Date.parse(now) - hoursAgo * HOUR).toISOString(),
    });
}
