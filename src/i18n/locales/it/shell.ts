import type { shell as english } from "../en/shell";

export const shell: typeof english = {
  welcome: {
    tagline: "Il tuo quaderno di campagna, scritto nel frutteto e stampato alla scrivania.",
    record: {
      title: "Registra ovunque",
      message: "Ogni registrazione si salva prima sul telefono.",
    },
    send: {
      title: "Invia alla cartella di scambio",
      message: "Una cartella che il tuo PC tiene sincronizzata.",
    },
    print: { title: "Stampa dal PC", message: "Apri lì il quaderno e stampalo." },
    connect: "Collega account cloud",
    skip: "Salta e inserisci a mano",
  },
  tabs: {
    spray: "Trattamenti",
    fertilization: "Concimazioni",
    harvestDelivery: "Raccolta",
    purchase: "Acquisti",
    sync: "Invio",
  },
  waitingCount: "{{count, number}} in attesa",
  season: "Annata",
  seasonValue: "Annata {{season}}",
  openRecordBook: "Quaderno di campagna",
  exportLog: "Esporta file di log",
  exportRawData: "Esporta dati grezzi",
  loadFailure: {
    title: "Impossibile aprire il quaderno",
    message:
      "Nulla è stato modificato o eliminato. Riprova. Se il problema continua, esporta i dati grezzi per poter recuperare le registrazioni.",
    newerVersionMessage:
      "È stato salvato con una versione più recente di Espalier. Nulla è stato modificato o eliminato. Aggiorna l’app per aprirlo.",
  },
  renderFailure: {
    title: "Qualcosa non ha funzionato",
    message: "Impossibile mostrare questa schermata. Le registrazioni salvate sono al sicuro.",
  },
  notFound: {
    title: "Questa pagina non esiste",
    message: "Il link potrebbe non essere più valido. Le registrazioni sono al sicuro.",
    action: "Vai alle registrazioni",
  },
};
