export const en = { title: "Approvals" };

export const ja = { title: "申請・承認" };
