export const en = {
  title: "Home",
  greeting: {
    morning: "Good morning, %{name}",
    day: "Hello, %{name}",
    evening: "Good evening, %{name}",
  },
  openTasks: "Open tasks",
  noTasks: "Nothing is due in the next 7 days.",
};

export const ja = {
  title: "ホーム",
  greeting: {
    morning: "おはようございます\n%{name}さん",
    day: "こんにちは\n%{name}さん",
    evening: "おつかれさまです\n%{name}さん",
  },
  openTasks: "未完了のタスク",
  noTasks: "7日以内が期限のタスクはありません。",
};
