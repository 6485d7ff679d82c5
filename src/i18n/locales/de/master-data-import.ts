import type { masterDataImport as english } from "../en/master-data-import";

export const masterDataImport: typeof english = {
  title: "Stammdaten importieren",
  sources: {
    title: "Listen übernehmen",
    message:
      "Eine Tabelle enthält Ihre Anlagen, Mittel und Anwender. Espalier prüft sie ganz, bevor sich etwas ändert.",
  },
  pickFile: { title: "Datei auswählen", message: "Eine .xlsx-Datei auf diesem Handy" },
  starter: {
    title: "Noch keine Tabelle?",
    message:
      "Die Vorlage enthält die richtigen Spalten, eine Anleitung und die Daten dieses Handys.",
    share: "Vorlage teilen",
  },
  running: "Tabelle wird verarbeitet…",
  imported: {
    title: "Import abgeschlossen",
    message: "Neue Einträge verwenden diese Anlagen, Mittel und Anwender.",
  },
  fileContent: "In der Tabelle",
  changes: {
    added: "Neu",
    changed: "Geändert",
    deactivated: "Deaktiviert",
    none: "Keine Änderungen",
  },
  truncatedList_one: "{{list}} und {{count, number}} mehr",
  truncatedList_other: "{{list}} und {{count, number}} weitere",
  skipped: {
    title: "Nicht gelesen",
    headers_one: "{{sheetName}}: Spalte {{list}}",
    headers_other: "{{sheetName}}: Spalten {{list}}",
    rowNumbers_one: "{{sheetName}}: Summe oder Notiz in Zeile {{list}}",
    rowNumbers_other: "{{sheetName}}: Summen oder Notizen in den Zeilen {{list}}",
  },
  confirmation: {
    title: "Ist das die richtige Datei?",
    message:
      "Vieles aus früheren Importen fehlt darin und würde deaktiviert. Frühere Einträge bleiben unverändert.",
    confirm: "Importieren und deaktivieren",
    cancel: "Stammdaten behalten",
  },
  errorCount_one: "{{count, number}} Stelle zu korrigieren",
  errorCount_other: "{{count, number}} Stellen zu korrigieren",
  correctErrors: "Korrigieren und speichern Sie die Tabelle, dann importieren Sie sie erneut.",
  unchanged: "Ihre Stammdaten sind unverändert.",
  fileNotFound: {
    title: "Stammdatendatei nicht im Ordner gefunden",
    message:
      "In {{path}} fehlt masterdata.xlsx. Espalier kann sie erstellen, mit Anleitung und den Daten dieses Handys.",
  },
  starterCreated: {
    title: "Vorlage erstellt",
    message:
      "Öffnen Sie am PC masterdata.xlsx in {{path}}, füllen Sie sie aus und speichern Sie. Tippen Sie dann in der App auf „Stammdaten importieren“.",
  },
  offline: {
    title: "Keine Verbindung",
    message:
      "Importieren Sie, sobald Sie wieder online sind. Bis dahin können Sie Anlagen, Mittel und Anwender von Hand erfassen.",
  },
  failed: "Import fehlgeschlagen",
  storageFailure:
    "Der Speicher dieses Handys ist vielleicht voll. Geben Sie Platz frei und versuchen Sie es erneut.",
  readFailure:
    "Die Datei ließ sich nicht öffnen. Laden Sie sie auf dieses Handy und versuchen Sie es erneut.",
  createStarter: "Vorlage erstellen",
  otherSources: "Anders importieren",
  pickAgain: "Datei erneut auswählen",
};
