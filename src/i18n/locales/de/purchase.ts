import type { purchase as english } from "../en/purchase";

export const purchase: typeof english = {};
