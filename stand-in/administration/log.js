import { searchMatcher, searchWords } from "../../src/helpers/search.js";
import { logRecord } from "../../src/rules/administration.js";

// People search for the words that they read in the log, which are not the stored codes.
const WORDS = {
  "action = 'create'": "created 作成しました",
  "action = 'update'": "updated 更新しました",
  "action = 'delete'": "deleted 削除しました",
  "action = 'submit'": "submitted 提出しました",
  "action = 'withdraw'": "withdraw withdrew 取り下げました",
  "action = 'approve'": "approved 承認しました",
  "action = 'reject'": "rejected 却下しました",
  "action = 'deactivate'": "deactivated 無効にしました",
  "action = 'reactivate'": "reactivated 有効に戻しました",
  "action = 'create' AND targetType = 'message'": "sent 送信しました",
  "action = 'create' AND targetType = 'file'": "uploaded アップロードしました",
  "targetType = 'task'": "task タスク",
  "targetType = 'event'": "event 予定",
  "targetType = 'room'": "room ルーム",
  "targetType = 'message'": "message メッセージ",
  "targetType = 'application'": "application 申請",
  "targetType = 'file'": "file ファイル",
  "targetType = 'folder'": "folder フォルダ",
  "targetType = 'note'": "note メモ",
  "targetType = 'user'": "user ユーザー",
};
const ID_START = /^#?([0-9a-f]{8})$/;

// Each word is looked up once among people and wordings, so that a row costs one comparison of text.
function conditionFor(word, index) {
  const matches = searchMatcher(word);
  return [
    `instr(operationLogs.searchKey, :word${index})`,
    `actorId IN (SELECT id FROM users WHERE instr(searchKey, :word${index}))`,
    ...(ID_START.test(word) ? [`instr(targetId, :word${index}) = 1`] : []),
    ...Object.keys(WORDS).filter((test) => matches(...WORDS[test].split(" "))),
  ].join(" OR ");
}

function list({ query: { q = "" } }) {
  const words = searchWords(q).map((word) => word.replace(ID_START, "$1"));
  return {
    select: `id, actorId, action, targetType, targetId, targetName, at,
      (SELECT displayName FROM users WHERE users.id = actorId) AS actorName`,
    from: "operationLogs",
    where: words.map(conditionFor),
    values: Object.fromEntries(
      words.map((word, index) => [`word${index}`, word]),
    ),
    orderBy: ["rowid"],
    descending: true,
  };
}

export const logRoutes = [
  {
    method: "GET",
    path: "/operation-logs",
    summary:
      "The operation log, newest first, searched by person, action, kind of record, name and short id",
    reply: logRecord,
    list,
  },
];
