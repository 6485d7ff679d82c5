import type { fertilization as english } from "../en/fertilization";

export const fertilization: typeof english = {
  method: "Ausbringung",
  nitrogen: "Stickstoff",
};
