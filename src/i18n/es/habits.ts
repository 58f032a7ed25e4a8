import type { habits as english } from '../en/habits';

export const habits: typeof english = {};
