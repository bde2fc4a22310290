export const pacing = {};
