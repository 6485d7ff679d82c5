import type { masterData as english } from "../en/master-data";

export const masterData: typeof english = {};
