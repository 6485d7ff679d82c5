export const recordBook = {};
