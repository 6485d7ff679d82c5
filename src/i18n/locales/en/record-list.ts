export const recordList = {};
