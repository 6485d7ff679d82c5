import type { backup as english } from "../en/backup";

export const backup: typeof english = {
  save: "Sicherung speichern",
  saveDescription: "Einträge und Stammdaten dieses Handys in einer Datei",
  restore: "Sicherung wiederherstellen",
  restoreDescription: "Übernimmt die Einträge aus einer Sicherungsdatei",
  confirmTitle: "Sicherung wiederherstellen?",
  confirmMessage:
    "Einträge und Stammdaten werden auf diesem Handy ergänzt. Gibt es einen Eintrag schon, gilt die neuere Änderung.",
  confirm: "Wiederherstellen",
  restored: "Sicherung wiederhergestellt",
  errorTitle: "Es wurde nichts wiederhergestellt",
  errors: {
    malformed:
      "Die Datei ist unvollständig oder keine Sicherung. Wählen Sie eine .json-Datei, die mit espalier-backup oder records beginnt.",
    invalid:
      "Die Datei wurde verändert oder stammt nicht von Espalier. Wählen Sie eine andere Sicherung.",
    newerVersion:
      "Die Sicherung stammt von einer neueren Espalier-Version. Aktualisieren Sie die App und versuchen Sie es erneut.",
    tooLarge: "Die Datei ist größer als 50 MB. Wählen Sie eine andere Sicherung.",
    readFailed:
      "Die Datei ließ sich nicht öffnen. Kopieren Sie sie auf dieses Handy und versuchen Sie es erneut.",
  },
};
