import type { onboarding as english } from "../en/onboarding";

export const onboarding: typeof english = {
  offlineMessage: "Per collegare un account servono Wi-Fi o dati mobili.",
  provider: {
    title: "Dove sincronizzi i tuoi file?",
    message: "Scegli il servizio che usi anche sul PC. Le registrazioni vanno solo al tuo account.",
    browser: "Accesso dal browser",
    serverAndBrowser: "Server tuo o di un fornitore",
    appPassword: "Un NAS o un altro fornitore",
  },
  signIn: {
    title: "Accedi a {{provider}}",
    browser: "Si apre il browser per consentire l’accesso. Espalier non vede mai la tua password.",
    serverAndBrowser:
      "Inserisci l’indirizzo del server. Consenti l’accesso nel browser, poi torna qui.",
    appPassword: "Trovi l’indirizzo WebDAV e le password per app nelle impostazioni del fornitore.",
    serverUrl: "Indirizzo del server",
    username: "Nome utente",
    password: "Password per app",
    showPassword: "Mostra password",
    hidePassword: "Nascondi password",
    submit: "Accedi",
    openBrowser: "Accedi dal browser",
    privacyTitle: "L’accesso resta su questo telefono",
    privacyMessage: "È salvato in forma cifrata e usato solo per il tuo servizio cloud.",
    stop: "Interrompi l’attesa",
    reconnected: "Account ricollegato",
    errors: {
      unauthorized: {
        title: "Accesso rifiutato",
        message: "Controlla nome utente e password.",
      },
      unreachable: {
        title: "Il server non è raggiungibile",
        message: "Controlla l’indirizzo e la connessione.",
      },
      unexpectedResponse: {
        title: "Nessun servizio cloud ha risposto",
        message: "Controlla l’indirizzo e se questo Wi-Fi richiede un accesso.",
      },
      notFound: {
        title: "Nulla trovato a questo indirizzo",
        message: "Controlla la parte dopo il nome del server.",
      },
    },
  },
  directory: {
    title: "Scegli la cartella di scambio",
    message: "Il PC e tutti i telefoni dell’azienda usano la stessa cartella.",
    otherAccountMessage:
      "I file dell’azienda non sono in questo account. La cartella scelta riceverà tutte le registrazioni di questo telefono.",
    root: "Livello principale",
    content: {
      loading: "Apertura in corso…",
      missing: "Verrà creata per te",
      records: "Contiene già registrazioni di Espalier",
      masterData: "Contiene masterdata.xlsx",
      other: "Ancora nessun file dell’azienda",
    },
    parent: "Livello superiore",
    submit: "Usa questa cartella",
  },
  newDirectory: {
    title: "Nuova cartella",
    message: "Posizione: {{parentPath}}",
    name: "Nome della cartella",
    invalid: 'Non usare \\ / : * ? " < > | né un punto finale',
    submit: "Aggiungi cartella",
  },
  format: {
    title: "Scegli il formato di scambio",
    message: "Decide quali file compaiono sul PC. Puoi cambiarlo più tardi nelle Impostazioni.",
    spreadsheet: {
      title: "Foglio di calcolo",
      description: "Un quaderno di campagna pronto da stampare, per Excel o LibreOffice",
    },
    farmProgram: {
      title: "Gestionale agricolo",
      description: "File CSV da importare in un gestionale agricolo",
    },
  },
  device: {
    title: "Nuovo telefono o ripristino?",
    message:
      "Questa cartella contiene già registrazioni. Se questo telefono ne sostituisce uno vecchio, ripristinalo per continuare a modificarle.",
    new: "Nuovo telefono in azienda",
    newDescription: "Vede le registrazioni degli altri e aggiunge le proprie",
    submitNew: "Aggiungi come nuovo telefono",
  },
};
