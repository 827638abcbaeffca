const ON_THE_WEB_EN = "Users and departments are set up on the web.";

export const en = {
  title: "Administration",
  only: {
    title: "For administrators only",
    message: "Ask an administrator at this location if you need access.",
  },
  active: "Active",
  inactive: "Inactive",
  members: { one: "1 person", other: "%{count} people" },
  users: {
    one: "User",
    search: "Search users",
    empty: { title: "Nobody here yet", message: ON_THE_WEB_EN },
    state: "Account",
    waiting: "Applications waiting",
  },
  departments: {
    search: "Search departments",
    empty: { title: "No departments yet", message: ON_THE_WEB_EN },
  },
  waiting: {
    zero: "No applications are waiting on this person.",
    one: "1 application is waiting on this person. It cannot move on while they are inactive.",
    other:
      "%{count} applications are waiting on this person. They cannot move on while this person is inactive.",
  },
  deactivate: {
    action: "Deactivate",
    title: "Deactivate %{name}?",
    message: "They lose access to this location at once.",
    done: "%{name} has been deactivated.",
  },
  reactivate: {
    action: "Reactivate",
    title: "Reactivate %{name}?",
    message: "They will be able to sign in to this location again.",
    done: "%{name} has been reactivated.",
  },
  log: {
    search: "Person, action or record",
    empty: {
      title: "Nothing has been logged yet",
      message: "Every create, update, delete and decision appears here.",
    },
    named: "%{kind} “%{name}”",
    unnamed: "%{kind} #%{id}",
    kinds: {
      task: "task",
      event: "event",
      room: "room",
      message: "message",
      application: "application",
      file: "file",
      folder: "folder",
      note: "note",
      user: "user",
    },
    actions: {
      create: "%{actor} created %{target}",
      update: "%{actor} updated %{target}",
      delete: "%{actor} deleted %{target}",
      submit: "%{actor} submitted %{target}",
      withdraw: "%{actor} withdrew %{target}",
      approve: "%{actor} approved %{target}",
      reject: "%{actor} rejected %{target}",
      deactivate: "%{actor} deactivated %{target}",
      reactivate: "%{actor} reactivated %{target}",
    },
    special: {
      message: { create: "%{actor} sent %{target}" },
      file: { create: "%{actor} uploaded %{target}" },
    },
    otherAction: "%{actor} performed “%{action}” on %{target}",
  },
  errors: { own_account: "You cannot deactivate your own account." },
};

const ON_THE_WEB_JA = "ユーザーと部署の登録はウェブ版で行います。";

export const ja = {
  title: "管理",
  only: {
    title: "管理者専用の画面です",
    message: "必要な場合は、この事業所の管理者にお問い合わせください。",
  },
  active: "有効",
  inactive: "無効",
  members: { one: "1名", other: "%{count}名" },
  users: {
    one: "ユーザー",
    search: "名前・メール・部署で検索",
    empty: { title: "ユーザーがいません", message: ON_THE_WEB_JA },
    state: "アカウント",
    waiting: "この方の承認を待つ申請",
  },
  departments: {
    search: "部署を検索",
    empty: { title: "部署はまだありません", message: ON_THE_WEB_JA },
  },
  waiting: {
    zero: "この方の承認を待っている申請はありません。",
    one: "この方の承認を待っている申請が1件あります。無効の間は先へ進みません。",
    other:
      "この方の承認を待っている申請が%{count}件あります。無効の間は先へ進みません。",
  },
  deactivate: {
    action: "無効にする",
    title: "%{name}さんを無効にしますか？",
    message: "この事業所をすぐに利用できなくなります。",
    done: "%{name}さんを無効にしました。",
  },
  reactivate: {
    action: "有効に戻す",
    title: "%{name}さんを有効に戻しますか？",
    message: "この事業所に再びログインできるようになります。",
    done: "%{name}さんを有効に戻しました。",
  },
  log: {
    search: "名前・操作・対象で検索",
    empty: {
      title: "操作ログはまだありません",
      message: "作成・更新・削除と承認の操作がここに記録されます。",
    },
    named: "%{kind}「%{name}」",
    unnamed: "%{kind}（#%{id}）",
    kinds: {
      task: "タスク",
      event: "予定",
      room: "ルーム",
      message: "メッセージ",
      application: "申請",
      file: "ファイル",
      folder: "フォルダ",
      note: "メモ",
      user: "ユーザー",
    },
    actions: {
      create: "%{actor}さんが%{target}を作成しました",
      update: "%{actor}さんが%{target}を更新しました",
      delete: "%{actor}さんが%{target}を削除しました",
      submit: "%{actor}さんが%{target}を提出しました",
      withdraw: "%{actor}さんが%{target}を取り下げました",
      approve: "%{actor}さんが%{target}を承認しました",
      reject: "%{actor}さんが%{target}を却下しました",
      deactivate: "%{actor}さんが%{target}を無効にしました",
      reactivate: "%{actor}さんが%{target}を有効に戻しました",
    },
    special: {
      message: { create: "%{actor}さんが%{target}を送信しました" },
      file: { create: "%{actor}さんが%{target}をアップロードしました" },
    },
    otherAction: "%{actor}さんが%{target}に「%{action}」の操作をしました",
  },
  errors: { own_account: "自分のアカウントは無効にできません。" },
};
