import type { sync as english } from "../en/sync";

export const sync: typeof english = {
  sendNow: "Invia ora",
  importMasterData: "Importa anagrafiche",
  connectAccount: "Collega account",
  reconnect: "Ricollega",
  connectOnSyncTab: "Collega un account nella scheda «Invio» per inviare le registrazioni.",
  entriesAreSafe: "Le registrazioni sono al sicuro su questo telefono.",
  lastSent: "Ultimo invio: {{time}}",
  neverSent: "Ancora nessun invio",
  exchangeDirectory: "Cartella di scambio",
  linkedTo: "Collegata a {{provider}}",
  masterData: "Anagrafiche",
  settings: "Impostazioni",
  status: {
    notLinked: "Nessun account collegato",
    notLinkedMessage:
      "Le registrazioni restano su questo telefono. Collega un account cloud per stampare il quaderno di campagna dal PC.",
    ready: "Pronto per l’invio",
    allSent: "Tutte le registrazioni inviate",
    waiting_one: "{{count, number}} registrazione da inviare",
    waiting_other: "{{count, number}} registrazioni da inviare",
    sending: "Invio in corso…",
    offline: "Nessuna connessione",
    offlineWaiting_one: "Nessuna connessione – {{count, number}} registrazione in attesa.",
    offlineWaiting_other: "Nessuna connessione – {{count, number}} registrazioni in attesa.",
  },
  steps: {
    reading: "Controllo della cartella di scambio",
    writing: "Caricamento delle registrazioni",
    building: "Aggiornamento del quaderno di campagna",
  },
  run: {
    sent_one: "{{count, number}} registrazione inviata",
    sent_other: "{{count, number}} registrazioni inviate",
    upToDate: "Tutto aggiornato",
    partial: "Registrazioni inviate, quaderno non aggiornato",
    failed: "Invio non riuscito",
  },
  history: {
    title: "Invii recenti",
    emptyMessage: "Ogni invio compare qui con ora ed esito.",
  },
  masterDataChanged: {
    title: "masterdata.xlsx è cambiato",
    message: "Importa le anagrafiche per ricevere le modifiche dal PC.",
  },
  fileProblem: {
    unreadableTitle: "Impossibile leggere {{fileName}}",
    missingTitle: "Manca {{fileName}}",
    damaged:
      "Le ultime registrazioni di quel telefono potrebbero mancare. Invia da quel telefono per riparare il file.",
    missing:
      "Le sue registrazioni restano qui. Invia da quel telefono o ripristinalo in «Telefoni dell’azienda».",
    newerVersion:
      "È stato scritto da una versione più recente di Espalier. Aggiorna l’app su questo telefono per vedere le ultime registrazioni.",
    forbidden: "Il tuo account non può aprirlo. Chiedi l’accesso al proprietario della cartella.",
    tooLarge: "Supera i 50 MB. Spostalo fuori dalla cartella sul PC, poi invia da quel telefono.",
  },
  devices: {
    title: "Telefoni dell’azienda",
    thisDevice: "{{deviceLabel}} (questo telefono)",
    fileProblem: "File mancante o illeggibile",
    addTitle: "Aggiungere un altro telefono",
    addMessage:
      "Collegalo alla stessa cartella di scambio. Tutti vedranno ogni registrazione e tempo di carenza, e ogni telefono modifica le proprie.",
  },
  label: {
    title: "Nome del dispositivo",
    field: "Nome di questo telefono",
    hint: "Distingue le registrazioni di questo telefono dalle altre, ad esempio «Trattore» o «Cantina». Ogni telefono ha il proprio.",
    invalid: "Usa solo lettere, cifre, spazi e trattini e inizia con una lettera o una cifra",
    save: "Salva nome",
  },
  conflict: {
    resolve: "Rinomina o ripristina",
    title: "Un altro telefono si chiama «{{deviceLabel}}»",
    message:
      "Non è stato sovrascritto nulla. Se usi entrambi i telefoni, dai a questo un nome diverso. Se questo sostituisce l’altro, ripristinalo.",
    unreadableMessage:
      "Potrebbe contenere registrazioni di un altro telefono: resta invariato e non si può ripristinare.",
    rename: "Scegli un altro nome",
    renameDescription: "Ogni telefono mantiene le proprie registrazioni",
  },
  restore: {
    action: "Ripristina «{{deviceLabel}}»",
    title: "Continuare come «{{deviceLabel}}»?",
    message:
      "Fallo se quel telefono è stato sostituito o perso. Questo telefono ne riprende nome e registrazioni e mantiene anche le proprie.",
    confirm: "Ripristina su questo telefono",
    done: "Questo telefono ora è «{{deviceLabel}}»",
  },
  unlink: {
    action: "Scollega account",
    description: "Esce dall’account. Le registrazioni restano sul telefono.",
    title: "Scollegare questo telefono?",
    message:
      "Esce dall’account e smette di inviare. Le registrazioni restano sul telefono e i file nella cartella di scambio.",
    confirm: "Scollega",
    done: "Account scollegato",
  },
  errors: {
    unreachable: {
      title: "Il servizio cloud non è raggiungibile",
      message: "Controlla la connessione e riprova.",
    },
    timeout: {
      title: "Il servizio cloud non ha risposto in tempo",
      message: "Riprova dove il segnale è migliore.",
    },
    unauthorized: {
      title: "L’accesso è scaduto",
      message: "Ricollega l’account per continuare.",
    },
    forbidden: {
      title: "Nessun permesso per questa cartella",
      message: "Chiedi al proprietario il permesso di modifica o scegli un’altra cartella.",
    },
    notFound: {
      title: "Cartella o file non trovati",
      message: "Controlla sul PC che la cartella non sia stata spostata e riprova.",
    },
    quotaExceeded: {
      title: "L’account cloud è pieno",
      message: "Libera spazio nell’account e riprova.",
    },
    locked: {
      title: "Un file nella cartella è bloccato",
      message: "Chiudilo sul PC e riprova.",
    },
    rateLimited: {
      title: "Il servizio cloud è sovraccarico",
      message: "Attendi qualche minuto e riprova.",
    },
    serverError: {
      title: "Il servizio cloud ha un problema",
      message: "Riprova più tardi.",
    },
    unexpectedResponse: {
      title: "Questa rete potrebbe richiedere un accesso",
      message:
        "Ha risposto una pagina web al posto del servizio cloud. Accedi al Wi-Fi dal browser o usa i dati mobili.",
    },
    invalidPath: {
      title: "Il servizio cloud rifiuta questo nome",
      message: "Scegli un’altra cartella o un altro nome del dispositivo.",
    },
    invalidServerUrl: {
      title: "L’indirizzo del server non è corretto",
      message: "Copialo dalle impostazioni del tuo fornitore.",
    },
    insecureServerUrl: {
      title: "L’indirizzo del server non è sicuro",
      message: "Usa un indirizzo che inizia con https://.",
    },
    cancelled: {
      title: "L’accesso non è stato completato",
      message: "Riavvialo quando vuoi.",
    },
    labelConflict: {
      title: "Un altro telefono usa questo nome",
      message: "Nella cartella non è stato sovrascritto nulla.",
    },
    newerVersion: {
      title: "Un file proviene da una versione più recente di Espalier",
      message: "Aggiorna l’app e invia di nuovo.",
    },
    tooLarge: {
      title: "Il file di questo telefono supera i 50 MB",
      message:
        "Se un altro programma lo ha modificato, spostalo fuori dalla cartella sul PC e invia di nuovo.",
    },
    storageFull: {
      title: "La memoria del telefono è piena",
      message: "Il telefono non ha potuto annotare l’esito. Libera spazio e riprova.",
    },
    unknown: {
      title: "Qualcosa è andato storto",
      message: "Riprova. Se succede ancora, esporta il file di log dalle Impostazioni.",
    },
  },
};
