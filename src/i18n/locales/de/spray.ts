import type { spray as english } from "../en/spray";

export const spray: typeof english = {};
