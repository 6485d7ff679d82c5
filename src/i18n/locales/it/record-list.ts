import type { recordList as english } from "../en/record-list";

export const recordList: typeof english = {
  emptyTitle: "Ancora nessuna registrazione in questa annata",
  emptyMessage: {
    spray:
      "Registra ogni trattamento in campo. Quantità totali e prima data di raccolta sono calcolate per te.",
    fertilization:
      "Registra concimazioni al suolo, fogliari e fertirrigazioni. L’azoto per ettaro si somma da sé.",
    harvestDelivery:
      "Registra ogni bolla. Ricevi un avviso se un appezzamento è ancora in carenza.",
    purchase:
      "Registra i prodotti fitosanitari e i concimi fogliari acquistati e controlla le giacenze.",
  },
  add: {
    spray: "Aggiungi trattamento",
    fertilization: "Aggiungi concimazione",
    harvestDelivery: "Aggiungi conferimento",
    purchase: "Aggiungi acquisto",
  },
  search: {
    spray: "Appezzamento, prodotto, avversità",
    fertilization: "Appezzamento o prodotto",
    harvestDelivery: "Appezzamento, destinatario, n.",
    purchase: "Prodotto, fornitore, numero",
  },
  deletion: {
    title: "Eliminare la registrazione?",
    message: "Viene tolta dal quaderno di campagna. L’operazione non si può annullare.",
    confirm: {
      spray: "Elimina trattamento",
      fertilization: "Elimina concimazione",
      harvestDelivery: "Elimina conferimento",
      purchase: "Elimina acquisto",
    },
    cancel: "Mantieni",
  },
  deleted: "Registrazione eliminata",
  draft: {
    title: "Una registrazione non è ancora salvata",
    message: "L’app è stata chiusa mentre la compilavi.",
    action: "Riprendi",
  },
};
