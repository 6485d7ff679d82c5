import type { pickers as english } from "../en/pickers";

export const pickers: typeof english = {
  recent: "Zuletzt verwendet",
  others: "Weitere",
  plots: {
    title: "Anlagen",
    search: "Anlage oder Sorte suchen",
    empty: "Es gibt noch keine Anlagen. Legen Sie hier die erste an.",
    create: "Neue Anlage",
    selectAll: "Alle wählen",
    selectNone: "Keine wählen",
    cropFilter: "Kultur",
    use_one: "{{count}} Anlage wählen · {{area}} ha",
    use_other: "{{count}} Anlagen wählen · {{area}} ha",
    useNone: "Anlagen wählen",
  },
  products: {
    title: "Mittel",
    search: "Mittel suchen",
    empty: "Für diesen Eintrag steht kein Mittel zur Auswahl. Legen Sie hier eines an.",
    create: "Neues Mittel",
    registrationNo: "Zul.-Nr. {{registrationNo}}",
  },
  operators: {
    title: "Anwender",
    search: "Anwender suchen",
    empty: "Es gibt noch keine Anwender. Legen Sie hier den ersten an.",
    create: "Neuer Anwender",
    certificateNo: "Ausweisnr. {{certificateNo}}",
  },
};
