export const en = { title: "Packages" };

export const ja = { title: "業種別パッケージ" };
