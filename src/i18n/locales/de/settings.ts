import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  title: "Einstellungen",
  sharedByPhones: "Gilt für alle Handys",
  sections: {
    farm: "Betrieb",
    device: "Dieses Handy",
    exchange: "Austausch",
    backup: "Sicherung",
    about: "Info",
  },
  farmDetails: {
    title: "Betriebsdaten",
    description: "Diese Angaben stehen auf dem Deckblatt Ihres Betriebshefts.",
    name: "Hofname",
    farmNo: "Betriebsnummer",
    address: "Anschrift",
  },
  bookLanguage: "Sprache des Betriebshefts",
  extraWaitingDay: {
    title: "Einen Wartetag mehr zählen",
    description: "Für Programme wie AGRIOS: Spritztag + Wartezeit + 1",
  },
  defaultOperator: "Standard-Anwender",
  lastUsedOperator: "Der zuletzt verwendete",
  tankVolume: {
    title: "Fassgröße",
    label: "Fass des Sprühgeräts",
    hint: "Beim Erfassen einer Spritzung sehen Sie dann, wie viel von jedem Mittel in jedes Fass kommt. Leer lassen, um das auszublenden.",
  },
  language: "Sprache der App",
  systemLanguage: "Wie das Handy",
  folder: "Austauschordner",
  format: "Austauschformat",
  autoSend: {
    title: "Automatisch senden",
    description: "Offene Einträge werden gesendet, sobald eine Verbindung besteht",
  },
  exportLogDescription: "Hilft, die Ursache eines Problems zu finden",
  version: "Version {{appVersion}}",
};
