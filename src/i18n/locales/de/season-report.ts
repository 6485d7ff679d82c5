import type { seasonReport as english } from "../en/season-report";

export const seasonReport: typeof english = {
  noEntries: "Keine Einträge für {{season}}",
  searchPlots: "Anlagen suchen",
  noPlots: { title: "Noch keine Anlagen", action: "Stammdaten öffnen" },
  book: {
    title: "Betriebsheft",
    share: "Betriebsheft teilen",
    plots: "Anlagen",
    noFarmName: {
      title: "Auf dem Deckblatt fehlt der Hofname",
      message: "Bei der Kontrolle muss ersichtlich sein, wem das Betriebsheft gehört.",
      action: "Betriebsdaten ergänzen",
    },
    counts: {
      spray: "Spritzungen",
      fertilization: "Düngungen",
      harvestDelivery: "Lieferungen",
      purchase: "Einkäufe",
    },
    noPlots:
      "Legen Sie Ihre Anlagen an und tragen Sie Ihre Arbeiten ein. Hier erscheinen die Summen der Saison und eine Prüfung vor der Kontrolle.",
    noEntries: "Ab dem ersten Eintrag können Sie das Heft hier prüfen und teilen.",
  },
  audit: {
    title: "Vor der Kontrolle",
    findingCount: "{{count, number}} zu prüfen",
    andMore_one: "{{subject}} und {{count, number}} weiterer Fall",
    andMore_other: "{{subject}} und {{count, number}} weitere",
    onSprays_one: "bei {{count, number}} Spritzung",
    onSprays_other: "bei {{count, number}} Spritzungen",
    noFindingsTitle: "Keine Lücken gefunden",
    noFindingsMessage: "Geprüft werden nur Ihre Einträge. Ihre Richtlinie kann mehr verlangen.",
    resolvedTitle: "Hier ist nichts mehr zu prüfen",
    resolvedMessage: "Das Betriebsheft zeigt, ob sonst noch etwas offen ist.",
    backToBook: "Zurück zum Betriebsheft",
  },
  findings: {
    earlyDelivery: {
      title: "Lieferung in der Wartezeit",
      details: "Geliefert am {{date}}, erntefrei ab {{earliestDate}} · {{product}}",
      advice:
        "Prüfen Sie Datum und Anlage von Lieferung und Spritzung. Stimmen sie, verständigen Sie den Abnehmer.",
    },
    excessDose: {
      title: "Höchstdosis überschritten",
      details: "{{date}} · {{dose, number}} {{unit}}/ha, erlaubt {{limit, number}}",
      advice: "Prüfen Sie Dosis und Einheit und vergleichen Sie die Höchstdosis mit dem Etikett.",
    },
    missingTarget: {
      title: "Schaderreger fehlt",
      advice: "Öffnen Sie die Spritzung und tragen Sie den Grund ein.",
    },
    excessApplications: {
      title: "Zu viele Anwendungen",
      details: "{{applicationCount}}-mal, erlaubt {{limit}}",
      advice: "Prüfen Sie, ob eine Spritzung doppelt oder bei der falschen Anlage steht.",
    },
    excessCopper: {
      title: "Kupfergrenze überschritten",
      details: "{{total}} kg/ha in sieben Jahren",
      advice:
        "Prüfen Sie die Dosen und den Kupfergehalt der Mittel. Fragen Sie vor weiterem Kupfer Ihre Beratung.",
    },
    duplicateDelivery: {
      title: "Lieferschein doppelt erfasst",
      advice:
        "Löschen Sie den doppelten Eintrag oder ändern Sie seine Nummer, auf dem Handy, das ihn erfasst hat.",
    },
    duplicateApplication: {
      title: "Auf zwei Handys erfasst",
      advice:
        "Mittel, Anlage und Tag sind gleich. War es nur ein Arbeitsgang, löschen Sie einen Eintrag auf dem Handy, das ihn erfasst hat.",
    },
    waitingDays: {
      title: "Wartezeit fehlt",
      advice: "Tragen Sie die Tage laut Etikett ein, oder 0, wenn keine Wartezeit gilt.",
    },
    registrationNo: {
      title: "Zulassungsnummer fehlt",
      advice: "Tragen Sie die Nummer laut Etikett einmal ein. Sie steht dann bei jeder Spritzung.",
    },
    certificateNo: {
      title: "Ausweisnummer fehlt",
      advice:
        "Tragen Sie die Nummer des Befähigungsausweises einmal ein. Sie steht dann bei jeder Spritzung.",
    },
    eppoCode: {
      title: "Obstart fehlt",
      advice: "Wählen Sie für jede Anlage die Kultur, etwa Apfel oder Birne.",
    },
    parcelNo: {
      title: "Parzellennummer fehlt",
      advice:
        "Tragen Sie die Parzellennummer jeder Anlage einmal ein. Sie steht dann bei jeder Spritzung.",
    },
    stockShortfall: {
      title: "Mehr verbraucht als gekauft",
      advice: "Tragen Sie den fehlenden Einkauf nach oder den Bestand vor Ihrem ersten Eintrag.",
    },
  },
  clearance: {
    title: "Erntefreigabe",
    summary_one: "{{clearCount}} von {{count}} Anlage erntefrei",
    summary_other: "{{clearCount}} von {{count}} Anlagen erntefrei",
    clear: "Erntefrei",
    clearToHarvest: "Erntefrei",
    from: "Ab {{date}}",
    unknown: "Unbekannt",
    inDays_one: "in {{count}} Tag",
    inDays_other: "in {{count}} Tagen",
    sprayCause_one: "gespritzt am {{date}} · {{count}} Tag Wartezeit",
    sprayCause_other: "gespritzt am {{date}} · {{count}} Tage Wartezeit",
    unknownCause: "Tragen Sie die Wartezeit von {{products}} ein",
    dataAge_one: "Enthält das Handy {{device}} bis {{time}}",
    dataAge_other: "Enthält {{count}} weitere Handys. Ältester Stand: {{device}}, {{time}}",
    ownDataOnly: "Zählt nur die Spritzungen auf diesem Handy",
    standardRule:
      "Früheste Ernte = Spritzdatum + Wartezeit. Zählt Ihre Richtlinie einen Tag mehr, schalten Sie das in den Einstellungen ein.",
    extraDayRule:
      "Früheste Ernte = Spritzdatum + Wartezeit + 1 Tag, wie in den Einstellungen gewählt.",
    empty: "Legen Sie Ihre Anlagen an, um zu sehen, ab wann Sie dort ernten dürfen.",
  },
  plot: {
    figures: {
      sprayCount: "Spritzungen",
      nitrogenKgPerHa: "N kg/ha",
      copperKgPerHa: "Cu kg/ha",
      yieldTonnesPerHa: "Ertrag t/ha",
    },
    productsUsed: "Verwendete Mittel",
    perHectare: "Pro Hektar",
    productUse_one: "Einmal · am {{date}}",
    productUse_other: "{{count}}-mal · zuletzt am {{date}}",
    noEntries:
      "Hier erscheinen die Spritzungen, Düngungen und Lieferungen dieser Anlage. Oben können Sie eine andere Saison wählen.",
  },
  timeline: {
    title: "Zeitleiste",
    lanes: {
      fertilization: "Düngung",
      spray: "Spritzung",
      waiting: "Wartezeit",
      harvestDelivery: "Ernte",
    },
    waitingInterval: "Wartezeit ab {{start}}, früheste Ernte am {{end}}",
  },
  copper: {
    title: "Kupfer in sieben Jahren",
    total: "{{total}} von {{limit}} kg/ha",
    coverage_one: "Für {{count}} dieser 7 Jahre gibt es Einträge",
    coverage_other: "Für {{count}} dieser 7 Jahre gibt es Einträge",
  },
  stock: {
    title: "Lagerbestand",
    summary_one: "{{count, number}} Mittel auf Lager",
    summary_other: "{{count, number}} Mittel auf Lager",
    atSeasonEnd: "Stand Ende {{season}}",
    shortfall: "Fehlmenge {{quantity}}",
    search: "Mittel suchen",
    carriedOver: "Übertrag",
    turnover: "Einkauf {{purchased}} · Verbrauch {{used}}",
    formula:
      "Bestand = Anfangsbestand + Einkäufe − Verbrauch, von Saison zu Saison übertragen. Bodendünger erscheinen nur mit Anfangsbestand.",
    emptyTitle: "Noch nichts auf Lager",
    emptyMessage: "Tragen Sie Ihre Einkäufe ein. Jede Spritzung und Düngung wird dann abgezogen.",
    addPurchase: "Einkauf eintragen",
    setOpeningStock: "Anfangsbestand festlegen",
    figures: {
      openingQuantity: "Stand Anfang {{season}}",
      purchasedQuantity: "Gekauft",
      usedQuantity: "Verbraucht",
    },
    movements: "Bewegungen",
    noMovements: "{{season}} wurde nichts gekauft oder verbraucht.",
    remaining: "Bestand {{quantity}}",
  },
};
