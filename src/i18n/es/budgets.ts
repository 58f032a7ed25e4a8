import type { budgets as english } from '../en/budgets';

export const budgets: typeof english = {};
