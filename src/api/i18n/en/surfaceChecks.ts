export const surfaceChecks = {};
