export const frameChecks = {};
