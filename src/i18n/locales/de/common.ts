import type { common as english } from "../en/common";

export const common: typeof english = {
  appName: "Espalier",
  back: "Zurück",
  cancel: "Abbrechen",
  close: "Schließen",
  continue: "Weiter",
  delete: "Löschen",
  done: "Fertig",
  save: "Speichern",
  tryAgain: "Erneut versuchen",
  all: "Alle",
  clearSearch: "Suche löschen",
  loading: "Wird geladen",
  moreDetails: "Weitere Angaben",
  notSet: "Nicht festgelegt",
  optional: "Optional",
  today: "Heute",
  yesterday: "Gestern",
  tomorrow: "Morgen",
  todayAt: "heute, {{time}}",
  yesterdayAt: "gestern, {{time}}",
  dayCount_one: "{{count, number}} Tag",
  dayCount_other: "{{count, number}} Tage",
  noMatches: {
    title: "Nichts gefunden",
    message: "Kein Treffer für „{{query}}“. Versuchen Sie es mit weniger Buchstaben.",
  },
  saveFailed: {
    title: "Speichern nicht möglich",
    message:
      "Der Speicher dieses Handys ist vielleicht voll. Ihre bisherigen Einträge sind sicher. Geben Sie Platz frei und versuchen Sie es erneut.",
  },
  shareFailed: {
    title: "Datei konnte nicht geteilt werden",
    message:
      "Ihre Einträge sind sicher. Prüfen Sie den freien Speicher und versuchen Sie es erneut.",
  },
  discard: {
    title: "Änderungen verwerfen?",
    message: "Ihre Eingaben sind noch nicht gespeichert.",
    confirm: "Verwerfen",
    cancel: "Weiter bearbeiten",
  },
};
