export const en = { title: "Files" };

export const ja = { title: "ファイル" };
