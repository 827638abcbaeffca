export const en = {
  title: "Home",
  bell: "Notifications",
  greeting: {
    morning: "Good morning, %{name}",
    day: "Hello, %{name}",
    evening: "Good evening, %{name}",
  },
  onShift: "On shift",
  nextShift: "Next shift",
  underWay: "Now",
  more: "%{hidden} more",
  notifications: { name: "Unread notifications", short: "Unread" },
  events: {
    name: "Today's events",
    short: "Events",
    none: "No events today.",
    unsure: "Today's events have not been loaded yet.",
  },
  tasks: {
    name: "Open tasks",
    short: "Tasks",
    none: "Nothing is due in the next 7 days.",
  },
  approvals: { name: "Pending approvals", short: "Approvals" },
  invitation: {
    title: "Nothing is waiting for you",
    task: {
      title: "Add a task",
      message: "Your tasks due within 7 days show here.",
    },
    event: { title: "Add an event", message: "Today's events show here." },
  },
};

export const ja = {
  title: "ホーム",
  bell: "通知",
  greeting: {
    morning: "おはようございます\n%{name}さん",
    day: "こんにちは\n%{name}さん",
    evening: "おつかれさまです\n%{name}さん",
  },
  onShift: "勤務中",
  nextShift: "次のシフト",
  underWay: "いま",
  more: "ほか%{hidden}件",
  notifications: { name: "未読の通知", short: "未読の通知" },
  events: {
    name: "今日の予定",
    short: "今日の予定",
    none: "今日の予定はありません。",
    unsure: "今日の予定はまだ読み込まれていません。",
  },
  tasks: {
    name: "未完了のタスク",
    short: "タスク",
    none: "7日以内が期限のタスクはありません。",
  },
  approvals: { name: "承認待ち", short: "承認待ち" },
  invitation: {
    title: "いま対応するものはありません",
    task: {
      title: "タスクを追加",
      message: "7日以内が期限のものを表示します。",
    },
    event: {
      title: "予定を追加",
      message: "今日の予定を表示します。",
    },
  },
};
