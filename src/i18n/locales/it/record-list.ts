import type { recordList as english } from "../en/record-list";

export const recordList: typeof english = {};
