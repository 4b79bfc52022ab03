import type { stairs as english } from '../en/stairs';

export const stairs: typeof english = {};
