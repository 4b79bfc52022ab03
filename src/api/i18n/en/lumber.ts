export const lumber = {};
