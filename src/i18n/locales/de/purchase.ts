import type { purchase as english } from "../en/purchase";

export const purchase: typeof english = {
  product: "Mittel",
  chooseProduct: "Mittel wählen",
  quantity: "Menge",
  unit: "Einheit",
  supplier: "Lieferant",
  documentNo: "Rechnungs- oder Lieferschein-Nr.",
  batchNo: "Chargen-Nr.",
  errors: { noProduct: "Wählen Sie ein Mittel" },
};
