export const en = {
  title: "Tasks",
  new: "New task",
  fields: {
    title: "Title",
    description: "Description",
    assignee: "Assignee",
    dueDate: "Due date",
    priority: "Priority",
  },
  statuses: { todo: "To do", doing: "Doing", done: "Done" },
  priorities: { low: "Low", normal: "Normal", high: "High" },
  highPriority: "High priority",
  noDueDate: "No due date",
  overdue: "Overdue %{date}",
  markDone: "Mark as done: %{title}",
  reopen: "Reopen: %{title}",
  markedAs: "Marked as “%{status}”",
  created: "Task created",
  empty: {
    title: "No tasks here",
    message: "Add a task to keep track of what needs doing.",
  },
};

export const ja = {
  title: "タスク",
  new: "新規タスク",
  fields: {
    title: "タイトル",
    description: "詳細",
    assignee: "担当者",
    dueDate: "期限",
    priority: "優先度",
  },
  statuses: { todo: "未着手", doing: "進行中", done: "完了" },
  priorities: { low: "低", normal: "中", high: "高" },
  highPriority: "優先度 高",
  noDueDate: "期限なし",
  overdue: "期限切れ %{date}",
  markDone: "完了にする: %{title}",
  reopen: "未着手に戻す: %{title}",
  markedAs: "「%{status}」にしました",
  created: "タスクを作成しました",
  empty: {
    title: "タスクはありません",
    message: "やることをタスクに追加しておきましょう。",
  },
};
