import type { common as english } from "../en/common";

export const common: typeof english = {
  appName: "Espalier",
  back: "Indietro",
  cancel: "Annulla",
  close: "Chiudi",
  continue: "Continua",
  delete: "Elimina",
  done: "Fine",
  save: "Salva",
  tryAgain: "Riprova",
  all: "Tutti",
  clearSearch: "Cancella ricerca",
  loading: "Caricamento",
  moreDetails: "Altri dettagli",
  notSet: "Non impostato",
  optional: "Facoltativo",
  today: "Oggi",
  yesterday: "Ieri",
  tomorrow: "Domani",
  todayAt: "oggi, {{time}}",
  yesterdayAt: "ieri, {{time}}",
  dayCount_one: "{{count, number}} giorno",
  dayCount_other: "{{count, number}} giorni",
  noMatches: {
    title: "Nessun risultato",
    message: "Nessun risultato per «{{query}}». Prova con meno lettere.",
  },
  saveFailed: {
    title: "Impossibile salvare",
    message:
      "La memoria del telefono potrebbe essere piena. Le registrazioni precedenti sono al sicuro. Libera spazio e riprova.",
  },
  shareFailed: {
    title: "Impossibile condividere il file",
    message: "Le registrazioni sono al sicuro. Controlla lo spazio libero sul telefono e riprova.",
  },
  discard: {
    title: "Scartare le modifiche?",
    message: "I dati inseriti non sono stati salvati.",
    confirm: "Scarta",
    cancel: "Continua a modificare",
  },
};
