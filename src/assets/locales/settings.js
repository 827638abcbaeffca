export const en = {
  title: "Settings",
  account: { title: "Account", location: "Location code: %{code}" },
  display: "Display",
  language: "Language",
  languages: { system: "System", ja: "日本語", en: "English" },
  theme: "Theme",
  themes: { system: "System", light: "Light", dark: "Dark" },
  firstWeekday: "Week starts on",
  weekdays: { 1: "Monday", 0: "Sunday" },
  alerts: {
    title: "Notifications",
    state: "Alerts",
    on: "On",
    off: "Off",
    whileRunning: "Alerts arrive only while the app is running.",
    inDemo: "The demo sends no alerts.",
    denied:
      "Notifications are turned off for this app, so you will get no alerts for messages or approvals. They still show under Notifications on Home.",
    openSystem: "Open system settings",
    test: "Send a test notification",
    testText: "This is a test notification",
  },
  about: "About this app",
  clear: {
    title: "Clear cached data",
    hint: "Lists and downloads saved for offline use",
    question: "Clear the cached data of %{name}?",
    message:
      "Unsent messages, changes and drafts are kept. The rest loads again from the server.",
    offline:
      "You are offline, so lists and files will not open until you reconnect. Unsent messages, changes and drafts are kept.",
    action: "Clear",
    done: "Cached data cleared",
  },
  version: "Version",
  licences: "Licences",
  noLicenceText: "This package names its licence but includes no text of it.",
};

export const ja = {
  title: "設定",
  account: { title: "アカウント", location: "事業所コード：%{code}" },
  display: "表示",
  language: "言語",
  languages: { system: "端末の設定", ja: "日本語", en: "English" },
  theme: "テーマ",
  themes: { system: "端末の設定", light: "ライト", dark: "ダーク" },
  firstWeekday: "週の始まり",
  weekdays: { 1: "月曜日", 0: "日曜日" },
  alerts: {
    title: "通知",
    state: "プッシュ通知",
    on: "オン",
    off: "オフ",
    whileRunning: "アプリの起動中にのみ届きます。",
    inDemo: "デモ環境では届きません。",
    denied:
      "通知が許可されていないため、メッセージや承認依頼のプッシュ通知が届きません。ホームの「通知」では引き続き確認できます。",
    openSystem: "端末の設定を開く",
    test: "テスト通知を送る",
    testText: "これはテスト通知です",
  },
  about: "このアプリについて",
  clear: {
    title: "キャッシュを削除",
    hint: "オフライン用に保存した一覧とファイル",
    question: "%{name}のキャッシュを削除しますか？",
    message:
      "未送信の内容と下書きは残ります。それ以外はサーバーから読み込み直します。",
    offline:
      "オフラインのため、接続が戻るまで一覧やファイルを開けなくなります。未送信の内容と下書きは残ります。",
    action: "削除する",
    done: "キャッシュを削除しました",
  },
  version: "バージョン",
  licences: "ライセンス",
  noLicenceText: "このパッケージにはライセンスの本文が含まれていません。",
};
