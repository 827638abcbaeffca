import { randomUUID } from "node:crypto";
import { addDays } from "../../src/helpers/japanTime.js";
import { CAST } from "../demo/cast.js";

const TASKS = [
  [
    "消防設備点検の報告書を提出",
    "visitor",
    "director",
    -1,
    "high",
    "doing",
    "点検業者の報告書に押印し、消防署へ提出します。",
  ],
  [
    "来月の勤務希望を取りまとめる",
    "visitor",
    "leader",
    0,
    "normal",
    "todo",
    "未提出の方には声かけをお願いします。",
  ],
  ["家族会の案内状を確認", "visitor", "clerk", 1, "normal", "todo"],
  [
    "衛生用品の在庫を確認して発注",
    "visitor",
    "visitor",
    4,
    "low",
    "todo",
    "手袋（M・L）、マスク、消毒液",
  ],
  ["感染症対策研修の資料を作る", "visitor", "nurse", 12, "normal", "doing"],
  ["掲示板の写真を入れ替える", "visitor", "visitor", null, "low", "todo"],
  ["送迎車のタイヤを点検", "driver", "visitor", 2, "high", "todo"],
  ["ケアプランの見直し（2階）", "leader", "director", 6, "normal", "doing"],
  ["新人研修の振り返りシート", "newcomer", "leader", 3, "normal", "todo"],
  ["先月分の請求データを送信", "visitor", "director", -3, "high", "done"],
];

export function demo({ db, today, now }) {
  for (const [
    title,
    assignee,
    creator,
    dueIn,
    priority,
    status,
    description,
  ] of TASKS) {
    db.insert("tasks", {
      id: randomUUID(),
      title,
      description,
      assigneeId: CAST[assignee].id,
      createdBy: CAST[creator].id,
      dueDate: dueIn === null ? null : addDays(today, dueIn),
      priority,
      status,
      updatedAt: now,
    });
  }
}
