export const en = { title: "Settings" };

export const ja = { title: "設定" };
