import type { purchase as english } from "../en/purchase";

export const purchase: typeof english = {
  product: "Prodotto",
  chooseProduct: "Scegli il prodotto",
  quantity: "Quantità",
  unit: "Unità",
  supplier: "Fornitore",
  documentNo: "N. fattura o DDT",
  batchNo: "N. lotto",
  errors: { noProduct: "Scegli un prodotto" },
};
