import type { recordBook as english } from "../en/record-book";

export const recordBook: typeof english = {};
