import type { seasonReport as english } from "../en/season-report";

export const seasonReport: typeof english = {
  noEntries: "Nessuna registrazione nel {{season}}",
  searchPlots: "Cerca appezzamenti",
  noPlots: { title: "Ancora nessun appezzamento", action: "Apri le anagrafiche" },
  book: {
    title: "Quaderno di campagna",
    share: "Condividi il quaderno",
    plots: "Appezzamenti",
    noFarmName: {
      title: "In copertina manca il nome dell’azienda",
      message: "Al controllo deve risultare di chi è il quaderno.",
      action: "Aggiungi i dati aziendali",
    },
    counts: {
      spray: "Trattamenti",
      fertilization: "Concimi",
      harvestDelivery: "Bolle",
      purchase: "Acquisti",
    },
    noPlots:
      "Aggiungi gli appezzamenti e registra i lavori. Qui trovi i totali dell’annata e una verifica prima del controllo.",
    noEntries: "Dalla prima registrazione puoi verificare e condividere qui il quaderno.",
  },
  audit: {
    title: "Prima del controllo",
    findingCount: "{{count, number}} da verificare",
    andMore_one: "{{subject}} e {{count, number}} altro caso",
    andMore_other: "{{subject}} e altri {{count, number}}",
    onSprays_one: "in {{count, number}} trattamento",
    onSprays_other: "in {{count, number}} trattamenti",
    noFindingsTitle: "Nessuna lacuna trovata",
    noFindingsMessage:
      "La verifica riguarda solo le tue registrazioni. Il disciplinare può chiedere altro.",
    resolvedTitle: "Qui non resta nulla da verificare",
    resolvedMessage: "Il quaderno mostra se c’è altro da sistemare.",
    backToBook: "Torna al quaderno",
  },
  findings: {
    earlyDelivery: {
      title: "Conferimento durante la carenza",
      details: "Conferito il {{date}}, raccoglibile dal {{earliestDate}} · {{product}}",
      advice:
        "Controlla data e appezzamento del conferimento e del trattamento. Se sono corretti, avvisa il destinatario.",
    },
    excessDose: {
      title: "Dose oltre il limite di etichetta",
      details: "{{date}} · {{dose, number}} {{unit}}/ha, limite {{limit, number}}",
      advice: "Controlla dose e unità e confronta il limite del prodotto con l’etichetta.",
    },
    missingTarget: {
      title: "Avversità mancante",
      advice: "Apri il trattamento e indica contro che cosa è stato fatto.",
    },
    excessApplications: {
      title: "Troppe applicazioni",
      details: "{{applicationCount}} volte, limite {{limit}}",
      advice: "Cerca un trattamento inserito due volte o sull’appezzamento sbagliato.",
    },
    excessCopper: {
      title: "Rame oltre il limite",
      details: "{{total}} kg/ha in sette anni",
      advice:
        "Controlla le dosi e il tenore di rame dei prodotti. Senti il tuo tecnico prima di usarne altro.",
    },
    duplicateDelivery: {
      title: "Bolla inserita due volte",
      advice: "Elimina il doppione o correggi il numero, sul telefono che lo ha registrato.",
    },
    duplicateApplication: {
      title: "Inserito su due telefoni",
      advice:
        "Prodotto, appezzamento e giorno coincidono. Se l’intervento è uno solo, elimina il doppione sul telefono che lo ha registrato.",
    },
    waitingDays: {
      title: "Manca il tempo di carenza",
      advice: "Inserisci i giorni indicati in etichetta, oppure 0 se non c’è carenza.",
    },
    registrationNo: {
      title: "Manca il numero di registrazione",
      advice: "Inserisci una volta il numero in etichetta. Comparirà in ogni trattamento.",
    },
    certificateNo: {
      title: "Manca il numero del patentino",
      advice: "Inserisci una volta il numero di ogni operatore. Comparirà in ogni trattamento.",
    },
    eppoCode: {
      title: "Manca la specie",
      advice: "Scegli la coltura di ogni appezzamento, per esempio Melo o Pero.",
    },
    parcelNo: {
      title: "Manca il numero di particella",
      advice:
        "Inserisci una volta la particella di ogni appezzamento. Comparirà in ogni trattamento.",
    },
    stockShortfall: {
      title: "Usato più dell’acquistato",
      advice: "Aggiungi l’acquisto mancante o indica la giacenza prima della prima registrazione.",
    },
  },
  clearance: {
    title: "Via libera alla raccolta",
    summary_one: "Appezzamenti raccoglibili: {{clearCount}} su {{count}}",
    summary_other: "Appezzamenti raccoglibili: {{clearCount}} su {{count}}",
    clear: "Raccoglibile",
    clearToHarvest: "Raccoglibile",
    from: "Dal {{date}}",
    unknown: "Da verificare",
    inDays_one: "tra {{count}} giorno",
    inDays_other: "tra {{count}} giorni",
    sprayCause_one: "trattato il {{date}} · carenza {{count}} giorno",
    sprayCause_other: "trattato il {{date}} · carenza {{count}} giorni",
    unknownCause: "Inserisci il tempo di carenza di {{products}}",
    dataAge_one: "Include il telefono {{device}}, ultimi dati: {{time}}",
    dataAge_other: "Include altri {{count}} telefoni. Dati meno recenti: {{device}}, {{time}}",
    ownDataOnly: "Conta solo i trattamenti registrati su questo telefono",
    standardRule:
      "Prima raccolta = data del trattamento + giorni di carenza. Se il tuo disciplinare conta un giorno in più, attivalo nelle impostazioni.",
    extraDayRule:
      "Prima raccolta = data del trattamento + giorni di carenza + 1 giorno, come scelto nelle impostazioni.",
    empty: "Aggiungi gli appezzamenti per vedere da quando puoi raccogliere.",
  },
  plot: {
    figures: {
      sprayCount: "Trattamenti",
      nitrogenKgPerHa: "N kg/ha",
      copperKgPerHa: "Cu kg/ha",
      yieldTonnesPerHa: "Resa t/ha",
    },
    productsUsed: "Prodotti usati",
    perHectare: "Per ettaro",
    productUse_one: "Una volta · il {{date}}",
    productUse_other: "{{count}} volte · l’ultima il {{date}}",
    noEntries:
      "Qui compaiono trattamenti, concimazioni e conferimenti dell’appezzamento. In alto puoi scegliere un’altra annata.",
  },
  timeline: {
    title: "Cronologia",
    lanes: {
      fertilization: "Concimi",
      spray: "Trattamenti",
      waiting: "Carenza",
      harvestDelivery: "Raccolta",
    },
    waitingInterval: "Carenza dal {{start}}, prima raccolta il {{end}}",
  },
  copper: {
    title: "Rame in sette anni",
    total: "{{total}} su {{limit}} kg/ha",
    coverage_one: "{{count}} di questi 7 anni ha registrazioni",
    coverage_other: "{{count}} di questi 7 anni hanno registrazioni",
  },
  stock: {
    title: "Giacenze",
    summary_one: "{{count, number}} prodotto in magazzino",
    summary_other: "{{count, number}} prodotti in magazzino",
    atSeasonEnd: "Alla fine del {{season}}",
    shortfall: "Ammanco {{quantity}}",
    search: "Cerca prodotti",
    carriedOver: "Riporto",
    turnover: "Acquistato {{purchased}} · usato {{used}}",
    formula:
      "Giacenza = giacenza iniziale + acquisti − impieghi, riportata di annata in annata. I concimi al suolo compaiono solo se hanno una giacenza iniziale.",
    emptyTitle: "Il magazzino è ancora vuoto",
    emptyMessage: "Registra gli acquisti. Ogni trattamento e concimazione viene poi scalato.",
    addPurchase: "Aggiungi acquisto",
    setOpeningStock: "Imposta la giacenza iniziale",
    figures: {
      openingQuantity: "All’inizio del {{season}}",
      purchasedQuantity: "Acquistato",
      usedQuantity: "Usato",
    },
    movements: "Movimenti",
    noMovements: "Nessun acquisto o impiego nel {{season}}.",
    remaining: "Saldo {{quantity}}",
  },
};
