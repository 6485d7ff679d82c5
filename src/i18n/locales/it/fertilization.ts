import type { fertilization as english } from "../en/fertilization";

export const fertilization: typeof english = {
  method: "Tipo di applicazione",
  waitingDaysIgnored: "La carenza conta solo nei trattamenti. Registralo come trattamento.",
  nitrogen: "Azoto",
};
