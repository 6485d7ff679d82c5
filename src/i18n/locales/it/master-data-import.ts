import type { masterDataImport as english } from "../en/master-data-import";

export const masterDataImport: typeof english = {
  title: "Importa anagrafiche",
  sources: {
    title: "Importa i tuoi elenchi",
    message:
      "Un solo foglio di calcolo contiene appezzamenti, prodotti e operatori. Espalier lo controlla tutto prima di cambiare qualcosa.",
  },
  pickFile: { title: "Scegli un file", message: "Un file .xlsx su questo telefono" },
  starter: {
    title: "Non hai ancora un foglio?",
    message:
      "Il modello contiene le colonne giuste, le istruzioni e i dati inseriti su questo telefono.",
    share: "Condividi il modello",
  },
  running: "Elaborazione del foglio…",
  imported: {
    title: "Importazione completata",
    message: "Le nuove registrazioni usano questi appezzamenti, prodotti e operatori.",
  },
  fileContent: "Nel foglio di calcolo",
  changes: {
    added: "Aggiunti",
    changed: "Modificati",
    deactivated: "Disattivati",
    none: "Nessuna modifica",
  },
  truncatedList_one: "{{list}} e {{count, number}} altro",
  truncatedList_other: "{{list}} e altri {{count, number}}",
  skipped: {
    title: "Parti non lette",
    headers_one: "{{sheetName}}: colonna {{list}}",
    headers_other: "{{sheetName}}: colonne {{list}}",
    rowNumbers_one: "{{sheetName}}: totale o nota alla riga {{list}}",
    rowNumbers_other: "{{sheetName}}: totali o note alle righe {{list}}",
  },
  confirmation: {
    title: "È il file giusto?",
    message:
      "Mancano molte voci importate in precedenza, che verrebbero disattivate. Le registrazioni precedenti restano invariate.",
    confirm: "Importa e disattiva",
    cancel: "Tieni le anagrafiche attuali",
  },
  errorCount_one: "{{count, number}} punto da correggere",
  errorCount_other: "{{count, number}} punti da correggere",
  correctErrors: "Correggi il foglio, salvalo e importalo di nuovo.",
  unchanged: "Le anagrafiche sono invariate.",
  fileNotFound: {
    title: "File delle anagrafiche non trovato nella cartella",
    message:
      "In {{path}} manca masterdata.xlsx. Espalier può crearlo, con le istruzioni e i dati inseriti su questo telefono.",
  },
  starterCreated: {
    title: "Modello creato",
    message:
      "Sul PC apri masterdata.xlsx in {{path}}, compilalo e salvalo. Poi tocca «Importa anagrafiche» nell’app.",
  },
  offline: {
    title: "Nessuna connessione",
    message:
      "Importa quando torni online. Nel frattempo puoi aggiungere a mano appezzamenti, prodotti e operatori.",
  },
  failed: "Importazione non riuscita",
  storageFailure: "La memoria del telefono potrebbe essere piena. Libera spazio e riprova.",
  readFailure: "Impossibile aprire il file. Scaricalo su questo telefono e riprova.",
  createStarter: "Crea il modello",
  otherSources: "Altri modi per importare",
  pickAgain: "Scegli di nuovo il file",
};
