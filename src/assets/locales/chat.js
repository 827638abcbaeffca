export const en = { title: "Chat" };

export const ja = { title: "チャット" };
