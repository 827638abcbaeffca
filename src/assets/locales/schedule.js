export const en = { title: "Schedule" };

export const ja = { title: "スケジュール" };
