import type { surfaceChecks as english } from '../en/surfaceChecks';

export const surfaceChecks: typeof english = {};
