import type { fertilization as english } from "../en/fertilization";

export const fertilization: typeof english = {
  method: "Ausbringung",
  waitingDaysIgnored: "Die Wartezeit zählt nur bei Spritzungen. Erfassen Sie dies als Spritzung.",
  nitrogen: "Stickstoff",
};
