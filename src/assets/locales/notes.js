export const en = {
  title: "Notes",
  one: "Note",
  new: "New note",
  search: "Search notes",
  partlySearched:
    "Some notes are not on this device in full, so matches may be missing.",
  untitled: "Untitled",
  empty: {
    title: "No notes yet",
    message: "Only you can see your notes, and you can write them offline.",
  },
  fields: { title: "Title", body: "Note text", placeholder: "Start writing" },
  autosaves: "Saves as you type",
  status: {
    saving: "Saving…",
    saved: "Saved",
    onDevice: "Saved on this device",
    notSaved: "Not saved",
  },
  notSynced: "Not synced yet",
  copy: "Conflicting copy",
  isCopy:
    "This note was also changed on another device, so this text is kept as a separate note.",
  openOther: "Open the other version",
  keepBoth: "Keep both",
  changedElsewhere: "This note has since been changed on another device.",
  showLatest: "Show the latest",
  deletedElsewhere:
    "This note was deleted on another device. If you edit it, it is kept as a new note.",
  told: {
    copied:
      "A note was also changed on another device. Both versions are kept.",
    restored:
      "A note was deleted on another device. Your text is kept as a new note.",
    kept: "A note was changed on another device, so it has been kept.",
    refused: "The server did not accept a note. It is still on this device.",
    notDeleted: "The server did not allow a note to be deleted.",
  },
  delete: { title: "Delete this note?", message: "This cannot be undone." },
  leave: {
    title: "Leave without saving?",
    message: "The latest text could not be saved and may be lost.",
    action: "Leave",
  },
  errors: {
    too_long: "Use %{limit} characters or fewer, or this note cannot sync.",
    too_long_to_keep:
      "This text is too long to save, even on this device. Move part of it to another note.",
  },
};

export const ja = {
  title: "メモ",
  one: "メモ",
  new: "新規メモ",
  search: "メモを検索",
  partlySearched:
    "この端末に全文がないメモがあるため、見つからない場合があります。",
  untitled: "無題",
  empty: {
    title: "メモはまだありません",
    message: "メモは自分だけが見られます。オフラインでも書けます。",
  },
  fields: { title: "タイトル", body: "本文", placeholder: "メモを入力" },
  autosaves: "入力すると自動で保存されます",
  status: {
    saving: "保存中…",
    saved: "保存済み",
    onDevice: "この端末に保存済み",
    notSaved: "未保存",
  },
  notSynced: "未同期",
  copy: "競合コピー",
  isCopy:
    "別の端末でも変更されていたため、この内容は別のメモとして残しています。",
  openOther: "もう一方を開く",
  keepBoth: "両方残す",
  changedElsewhere: "このメモは別の端末で変更されました。",
  showLatest: "最新の内容を表示",
  deletedElsewhere:
    "このメモは別の端末で削除されました。編集すると新しいメモとして残ります。",
  told: {
    copied: "メモが別の端末でも変更されていたため、両方を残しました。",
    restored:
      "メモが別の端末で削除されていたため、新しいメモとして残しました。",
    kept: "メモが別の端末で変更されていたため、削除せずに残しました。",
    refused: "メモをサーバーに保存できませんでした。この端末には残っています。",
    notDeleted: "メモを削除できませんでした。",
  },
  delete: {
    title: "このメモを削除しますか？",
    message: "削除すると元に戻せません。",
  },
  leave: {
    title: "保存せずに戻りますか？",
    message: "最新の内容を保存できていないため、失われるおそれがあります。",
    action: "戻る",
  },
  errors: {
    too_long: "%{limit}文字以内にしてください。超えている間は同期されません。",
    too_long_to_keep:
      "長すぎるため、この端末にも保存できません。一部を別のメモに移してください。",
  },
};
