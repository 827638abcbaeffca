export const en = {
  title: "Packages",
  names: {
    welfare: "Welfare and care",
    creative: "Production and creative",
    construction: "Construction",
    accounting: "Accounting and administration",
    hr: "HR and training",
    crm: "CRM",
    reservations: "Reservations",
    inventory: "Inventory",
    inspection: "Equipment and vehicle inspection",
    attendance: "Attendance and labour",
    knowledge: "Knowledge base",
  },
  empty: {
    title: "No packages are enabled",
    message: "An administrator can add industry packages on the web.",
  },
  offline: "The page will show when you are back online.",
  errors: {
    page_failed: "The page did not load. Please try again.",
    web_session_ended: "The page's sign-in has ended. Retry to sign in again.",
    package_disabled: "This package is no longer enabled at this location.",
  },
};

export const ja = {
  title: "業種別パッケージ",
  names: {
    welfare: "福祉・介護",
    creative: "制作・クリエイティブ",
    construction: "建設",
    accounting: "会計・総務",
    hr: "人事・研修",
    crm: "顧客管理",
    reservations: "予約管理",
    inventory: "在庫管理",
    inspection: "設備・車両点検",
    attendance: "勤怠・労務",
    knowledge: "社内ナレッジ",
  },
  empty: {
    title: "利用できるパッケージはありません",
    message: "業種別パッケージは、管理者がウェブ版から追加できます。",
  },
  offline: "接続が戻るとページが表示されます。",
  errors: {
    page_failed: "ページを表示できませんでした。もう一度お試しください。",
    web_session_ended:
      "ページのログインが切れました。再試行するとログインし直します。",
    package_disabled: "このパッケージは、この事業所では現在利用できません。",
  },
};
