import type { online as english } from '../en/online';

export const online: typeof english = {};
