export const adjust = {};
