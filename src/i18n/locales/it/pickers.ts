import type { pickers as english } from "../en/pickers";

export const pickers: typeof english = {
  recent: "Usati di recente",
  others: "Altri",
  plots: {
    title: "Appezzamenti",
    search: "Cerca appezzamento o varietà",
    empty: "Non ci sono ancora appezzamenti. Aggiungi qui il primo.",
    create: "Nuovo appezzamento",
    selectAll: "Seleziona tutti",
    selectNone: "Deseleziona",
    cropFilter: "Coltura",
    use_one: "Usa {{count}} appezzamento · {{area}} ha",
    use_other: "Usa {{count}} appezzamenti · {{area}} ha",
    useNone: "Seleziona gli appezzamenti",
  },
  products: {
    title: "Prodotti",
    search: "Cerca prodotto",
    empty: "Non ci sono prodotti da scegliere per questa registrazione. Aggiungine uno qui.",
    create: "Nuovo prodotto",
    registrationNo: "Reg. n. {{registrationNo}}",
  },
  operators: {
    title: "Operatori",
    search: "Cerca operatore",
    empty: "Non ci sono ancora operatori. Aggiungi qui il primo.",
    create: "Nuovo operatore",
    certificateNo: "Patentino {{certificateNo}}",
  },
};
