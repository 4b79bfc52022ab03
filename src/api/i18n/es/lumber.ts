import type { lumber as english } from '../en/lumber';

export const lumber: typeof english = {};
