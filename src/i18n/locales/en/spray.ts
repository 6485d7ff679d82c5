export const spray = {};
