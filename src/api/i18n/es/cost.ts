import type { cost as english } from '../en/cost';

export const cost: typeof english = {};
