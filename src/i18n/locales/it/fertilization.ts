import type { fertilization as english } from "../en/fertilization";

export const fertilization: typeof english = {
  method: "Tipo di applicazione",
  nitrogen: "Azoto",
};
