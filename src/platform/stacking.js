export const stackOptions = {};

export const screenLayout = undefined;
