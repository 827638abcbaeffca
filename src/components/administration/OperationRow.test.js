import { translators } from "../../assets/locales";
import { sentenceOf } from "./OperationRow";

const entry = { actorName: "試野 健", targetId: "0123abcd-0000" };

test.each([
  [
    { action: "delete", targetType: "task", targetName: "100%{name}" },
    "試野 健 deleted task “100%{name}”",
    "試野 健さんがタスク「100%{name}」を削除しました",
  ],
  [
    { action: "create", targetType: "message" },
    "試野 健 sent message #0123abcd",
    "試野 健さんがメッセージ（#0123abcd）を送信しました",
  ],
  [
    { action: "archive", targetType: "invoice" },
    "試野 健 performed “archive” on invoice #0123abcd",
    "試野 健さんがinvoice（#0123abcd）に「archive」の操作をしました",
  ],
])("%j reads as a sentence", (details, english, japanese) => {
  expect(sentenceOf({ ...entry, ...details }, translators.en)).toBe(english);
  expect(sentenceOf({ ...entry, ...details }, translators.ja)).toBe(japanese);
});
