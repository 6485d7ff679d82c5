export const masterData = {};
