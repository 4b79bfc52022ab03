import type { frameChecks as english } from '../en/frameChecks';

export const frameChecks: typeof english = {};
