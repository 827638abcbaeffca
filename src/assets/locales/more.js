export const en = {
  title: "More",
  work: "Work",
  app: "App",
  workSchedule: "Work schedule",
  users: "Users",
  departments: "Departments",
  operationLog: "Operation log",
  switcher: "Location switcher",
};

export const ja = {
  title: "その他",
  work: "業務",
  app: "アプリ",
  workSchedule: "勤務表",
  users: "ユーザー",
  departments: "部署",
  operationLog: "操作ログ",
  switcher: "事業所の一覧",
};
