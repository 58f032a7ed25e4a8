import type { money as english } from '../en/money';

export const money: typeof english = {};
