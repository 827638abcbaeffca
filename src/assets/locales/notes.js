export const en = { title: "Notes" };

export const ja = { title: "メモ" };
