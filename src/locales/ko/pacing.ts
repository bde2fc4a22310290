import type { pacing as english } from '../en/pacing';

export const pacing: typeof english = {};
