import type { countdown as english } from '../en/countdown';

export const countdown: typeof english = {};
