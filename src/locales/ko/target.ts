import type { target as english } from '../en/target';

export const target: typeof english = {};
