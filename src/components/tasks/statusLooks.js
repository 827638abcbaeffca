export const STATUS_LOOKS = {
  todo: { tone: "neutral", icon: "arrow-undo-outline" },
  doing: { tone: "blue", icon: "play-outline" },
  done: { tone: "success", icon: "checkmark" },
};

// Where a row's tick (or a swipe right) and its second button (or a swipe left) take a task.
export const STATUS_MOVES = {
  todo: { main: "done", other: "doing" },
  doing: { main: "done", other: "todo" },
  done: { main: "todo", other: "doing" },
};
