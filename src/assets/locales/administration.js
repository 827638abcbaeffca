export const en = { title: "Administration" };

export const ja = { title: "管理" };
