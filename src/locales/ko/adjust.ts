import type { adjust as english } from '../en/adjust';

export const adjust: typeof english = {};
