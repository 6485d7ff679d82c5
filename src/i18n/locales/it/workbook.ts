import type { workbook as english } from "../en/workbook";

export const workbook: typeof english = {
  title: "Anagrafiche di Espalier",
  sheets: {
    instructions: "Istruzioni",
    plots: "Appezzamenti",
    products: "Prodotti",
    operators: "Operatori",
  },
  columns: {
    id: "ID",
    name: "Nome",
    crop: "Coltura",
    variety: "Varietà",
    areaHa: "Superficie (ha)",
    plantingYear: "Anno d’impianto",
    parcelNo: "N. particella",
    kind: "Tipo",
    unit: "Unità",
    waitingDays: "Carenza (giorni)",
    wineWaitingDays: "Carenza vite (giorni)",
    registrationNo: "N. registrazione",
    activeIngredient: "Sostanza attiva",
    nPercent: "N %",
    copperPercent: "Rame %",
    densityKgPerL: "Densità (kg/l)",
    maxDosePerHa: "Dose max. per ha",
    maxApplicationCount: "Max. trattamenti",
    openingStock: "Giacenza iniziale",
    certificateNo: "N. patentino",
  },
  instructions: {
    usage: {
      title: "Come funziona",
      text: "Compila i fogli Appezzamenti, Prodotti e Operatori, una riga per voce. Salva il file come masterdata.xlsx nella cartella di scambio, oppure copialo sul telefono. Poi tocca «Importa anagrafiche» in Espalier. L’app non modifica mai questo file.",
    },
    id: {
      title: "ID",
      text: "Dai a ogni nuova riga un codice proprio, ad esempio A01. Non cambiare né riutilizzare mai un ID, nemmeno quelli lunghi dell’app: le tue registrazioni vi fanno riferimento.",
    },
    plots: {
      title: "Appezzamenti",
      text: "Inserisci la superficie in ettari e l’anno d’impianto con quattro cifre. La coltura è Frutta, Vino o, meglio, la specie: {{species}}.",
    },
    products: {
      title: "Prodotti",
      text: "Il tipo è Prodotto fitosanitario, Concime fogliare o Concime. L’unità è kg o l e vale anche per la dose massima e la giacenza iniziale.",
    },
    waitingDays: {
      title: "Carenza",
      text: "Inserisci 0 se l’etichetta non prevede un tempo di carenza. Per un prodotto fitosanitario una cella vuota significa sconosciuto, e l’app ti avvisa alla raccolta. Compila «Carenza vite» solo se per la vite vale un tempo diverso.",
    },
    optional: {
      title: "Colonne facoltative",
      text: "N. particella, N. patentino e tutte le colonne dopo «Carenza (giorni)» possono restare vuote. Puoi aggiungere colonne e fogli tuoi.",
    },
    removal: {
      title: "Eliminare una riga",
      text: "Ciò che elimini qui viene disattivato alla prossima importazione. Le registrazioni precedenti restano invariate.",
    },
  },
  location: {
    sheet: "Foglio {{sheetName}}",
    row: "Foglio {{sheetName}}, riga {{rowNumber}}",
    column: "Colonna {{letter}}",
    value: "«{{value}}»",
  },
  errors: {
    missingSheet:
      "Questo foglio manca. Aggiungilo o correggine il nome. Il file contiene: {{sheetNames}}.",
    duplicateSheet:
      "Il foglio {{sheetName}} indica gli stessi dati. Rinomina o elimina uno dei due.",
    missingColumn: "Manca la colonna «{{header}}». Aggiungila o correggi l’intestazione.",
    duplicateColumn:
      "La colonna {{letter}} indica gli stessi dati. Rinomina o elimina una delle due.",
    duplicateId: "La riga {{rowNumber}} ha lo stesso ID. Dai a ogni riga il suo.",
    required: "Compila questa cella.",
    number: "Inserisci un numero da {{minimum}} a {{maximum}}.",
    integer: "Inserisci un numero intero da {{minimum}} a {{maximum}}.",
    ambiguousNumber:
      "Il separatore in questo testo può indicare decimali o migliaia. Formatta la cella come numero e riscrivi il valore.",
    unknownUnit: "Il testo dopo il numero non è un’unità adatta. Inserisci solo il numero.",
    date: "Questa cella contiene una data. Formattala come testo o numero e riscrivi il valore.",
    formulaError: "La formula dà un errore. Correggila o scrivi il valore.",
    uncalculatedFormula:
      "La formula non ha un risultato salvato. Apri il file nel programma di calcolo e salvalo di nuovo.",
    tooManyDigits:
      "Questo numero ha perso le ultime cifre. Formatta la cella come testo e riscrivilo.",
    crop: "Inserisci Frutta, Vino o una specie come Melo.",
    kind: "Inserisci Prodotto fitosanitario, Concime fogliare o Concime.",
    unit: "Inserisci kg o l.",
  },
  fileErrors: {
    empty: {
      title: "Il file è vuoto",
      message: "Forse è ancora in arrivo dal PC. Attendi un momento o salvalo di nuovo.",
    },
    damaged: {
      title: "Il file è incompleto o danneggiato",
      message: "Aprilo sul PC, salvalo di nuovo e attendi che venga trasferito.",
    },
    tooLarge: {
      title: "Il file è troppo grande",
      message:
        "Il limite è 5 MB, o 50 MB decompresso. Togli le immagini e i fogli che non servono.",
    },
    tooManyRows: {
      title: "Un foglio ha troppe righe",
      message: "Il limite è 10.000 righe. Tieni solo ciò che usi in azienda.",
    },
    passwordProtected: {
      title: "Il file è protetto da password",
      message: "Aprilo sul PC e salvalo senza password.",
    },
    legacyFormat: {
      title: "Il file ha un formato vecchio",
      message:
        "Espalier non legge i file .xls. Sul PC usa «Salva con nome» e scegli Cartella di lavoro di Excel (.xlsx).",
    },
    notAWorkbook: {
      title: "Il file non è in formato Excel",
      message:
        "Nel programma di calcolo usa «Salva con nome» e scegli Cartella di lavoro di Excel (.xlsx). Rinominarlo non basta.",
    },
  },
};
