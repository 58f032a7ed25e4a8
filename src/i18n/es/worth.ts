import type { worth as english } from '../en/worth';

export const worth: typeof english = {};
