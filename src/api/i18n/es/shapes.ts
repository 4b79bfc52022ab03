import type { shapes as english } from '../en/shapes';

export const shapes: typeof english = {};
