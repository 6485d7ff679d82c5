export const seasonReport = {};
