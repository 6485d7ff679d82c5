import type { recordForm as english } from "../en/record-form";

export const recordForm: typeof english = {};
