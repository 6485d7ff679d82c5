import type { seasonReport as english } from "../en/season-report";

export const seasonReport: typeof english = {};
