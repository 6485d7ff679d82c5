import type { application as english } from "../en/application";

export const application: typeof english = {};
