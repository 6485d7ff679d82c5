import type { backup as english } from "../en/backup";

export const backup: typeof english = {
  save: "Salva un backup",
  saveDescription: "Registrazioni e anagrafiche di questo telefono in un file",
  restore: "Ripristina un backup",
  restoreDescription: "Aggiunge le registrazioni da un file di backup",
  confirmTitle: "Ripristinare questo backup?",
  confirmMessage:
    "Registrazioni e anagrafiche vengono aggiunte a questo telefono. Se una registrazione esiste già, vale la modifica più recente.",
  confirm: "Ripristina backup",
  restored: "Backup ripristinato",
  errorTitle: "Non è stato ripristinato nulla",
  errors: {
    malformed:
      "Il file è incompleto o non è un backup. Scegli un file .json che inizia con espalier-backup o records.",
    invalid: "Il file è stato modificato o non proviene da Espalier. Scegli un altro backup.",
    newerVersion:
      "Il backup proviene da una versione più recente di Espalier. Aggiorna l’app e riprova.",
    tooLarge: "Il file supera i 50 MB. Scegli un altro backup.",
    readFailed: "Impossibile aprire il file. Copialo su questo telefono e riprova.",
  },
};
