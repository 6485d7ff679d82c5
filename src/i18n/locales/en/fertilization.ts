export const fertilization = {};
