export const en = {
  title: "Notifications",
  markAllRead: "Mark all read",
  unread: "Unread",
  unreadCount: "%{count} unread",
  allRead: "No unread notifications",
  open: "Open",
  dismiss: "Dismiss",
  empty: {
    title: "No notifications",
    message: "Messages, approvals, tasks and events for you will show here.",
  },
  kinds: {
    chat: "Chat",
    approval: "Approvals",
    task: "Tasks",
    schedule: "Schedule",
    system: "Service",
  },
  rows: {
    chat: { message: "%{name} sent a message" },
    approval: {
      requested: "Your approval was requested",
      approved: "Your application was approved",
      rejected: "%{name} rejected your application",
    },
    task: { assigned: "%{name} assigned you a task" },
    schedule: {
      invited: "%{name} added you to an event",
      changed: "%{name} changed an event",
      cancelled: "%{name} cancelled an event",
    },
  },
  alerts: {
    chat: { message: "You have a new message" },
    approval: {
      requested: "An application needs your approval",
      decided: "Your application has been decided",
    },
    task: { assigned: "A task was assigned to you" },
    schedule: {
      invited: "You were added to an event",
      changed: "An event was changed",
      cancelled: "An event was cancelled",
    },
  },
};

export const ja = {
  title: "通知",
  markAllRead: "すべて既読にする",
  unread: "未読",
  unreadCount: "未読 %{count}件",
  allRead: "未読の通知はありません",
  open: "開く",
  dismiss: "通知を閉じる",
  empty: {
    title: "通知はありません",
    message: "メッセージ、申請・承認、タスク、予定の通知がここに届きます。",
  },
  kinds: {
    chat: "チャット",
    approval: "申請・承認",
    task: "タスク",
    schedule: "スケジュール",
    system: "お知らせ",
  },
  rows: {
    chat: { message: "%{name}さんからメッセージが届きました" },
    approval: {
      requested: "承認の依頼が届きました",
      approved: "申請が承認されました",
      rejected: "%{name}さんが申請を却下しました",
    },
    task: { assigned: "%{name}さんがタスクを割り当てました" },
    schedule: {
      invited: "%{name}さんが参加者に追加しました",
      changed: "%{name}さんが予定を変更しました",
      cancelled: "%{name}さんが予定を取り消しました",
    },
  },
  alerts: {
    chat: { message: "新着メッセージがあります" },
    approval: {
      requested: "承認待ちの申請があります",
      decided: "申請の結果が届きました",
    },
    task: { assigned: "タスクが割り当てられました" },
    schedule: {
      invited: "予定の参加者に追加されました",
      changed: "予定が変更されました",
      cancelled: "予定が取り消されました",
    },
  },
};
