export const stairs = {};
