import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Impostazioni",
  sharedByPhones: "Vale per tutti i telefoni",
  sections: {
    farm: "Azienda",
    device: "Questo telefono",
    exchange: "Scambio",
    backup: "Backup",
    about: "Informazioni",
  },
  farmDetails: {
    title: "Dati aziendali",
    description: "Sono stampati sulla copertina del quaderno di campagna.",
    name: "Nome dell’azienda",
    farmNo: "Codice aziendale",
    address: "Indirizzo",
  },
  bookLanguage: "Lingua del quaderno",
  extraWaitingDay: {
    title: "Conta un giorno di carenza in più",
    description: "Per disciplinari come AGRIOS: data del trattamento + carenza + 1",
  },
  defaultOperator: "Operatore predefinito",
  lastUsedOperator: "L’ultimo usato",
  tankVolume: {
    title: "Volume della botte",
    label: "Botte dell’atomizzatore",
    hint: "Nel trattamento vedrai quanto prodotto mettere in ogni botte. Lascia vuoto per nasconderlo.",
  },
  language: "Lingua dell’app",
  systemLanguage: "Come il telefono",
  folder: "Cartella di scambio",
  format: "Formato di scambio",
  autoSend: {
    title: "Invia automaticamente",
    description: "Le registrazioni in attesa partono appena c’è connessione",
  },
  exportLogDescription: "Aiuta a trovare la causa di un problema",
  version: "Versione {{appVersion}}",
};
