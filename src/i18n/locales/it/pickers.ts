import type { pickers as english } from "../en/pickers";

export const pickers: typeof english = {};
