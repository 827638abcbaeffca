export const en = { title: "Notifications" };

export const ja = { title: "通知" };
