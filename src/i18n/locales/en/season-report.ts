export const seasonReport = {
  noEntries: "No entries in {{season}}",
  searchPlots: "Search plots",
  noPlots: { title: "No plots yet", action: "Open master data" },
  book: {
    title: "Record book",
    share: "Share record book",
    plots: "Plots",
    noFarmName: {
      title: "The cover has no farm name",
      message: "An inspector needs to see whose book it is.",
      action: "Add farm details",
    },
    counts: {
      spray: "Sprays",
      fertilization: "Fertilizing",
      harvestDelivery: "Deliveries",
      purchase: "Purchases",
    },
    noPlots:
      "Add your plots and record your work. The season’s totals and a check before the audit appear here.",
    noEntries: "With your first entry, you can check and share the book here.",
  },
  audit: {
    title: "Before the audit",
    findingCount: "{{count, number}} to check",
    andMore_one: "{{subject}} and {{count, number}} more",
    andMore_other: "{{subject}} and {{count, number}} more",
    onSprays_one: "on {{count, number}} spray",
    onSprays_other: "on {{count, number}} sprays",
    noFindingsTitle: "No gaps found",
    noFindingsMessage: "This checks your entries only. Your scheme may ask for more.",
    resolvedTitle: "Nothing left to check here",
    resolvedMessage: "The record book shows whether anything else needs a look.",
    backToBook: "Back to the record book",
  },
  findings: {
    earlyDelivery: {
      title: "Delivery in a waiting period",
      details: "Delivered {{date}}, clear from {{earliestDate}} · {{product}}",
      advice:
        "Check the date and plot of the delivery and the spray. If they are right, tell the receiver.",
    },
    excessDose: {
      title: "Dose above the label limit",
      details: "{{date}} · {{dose, number}} {{unit}}/ha, limit {{limit, number}}",
      advice: "Check the dose and its unit, and compare the product’s limit with its label.",
    },
    missingTarget: {
      title: "Pest or disease missing",
      advice: "Open the spray and enter what it was against.",
    },
    excessApplications: {
      title: "Too many applications",
      details: "{{applicationCount}} times, limit {{limit}}",
      advice: "Look for a spray that was entered twice or on the wrong plot.",
    },
    excessCopper: {
      title: "Copper above the limit",
      details: "{{total}} kg/ha in seven years",
      advice:
        "Check the doses and each product’s copper content. Ask your adviser before you use more.",
    },
    duplicateDelivery: {
      title: "Delivery note entered twice",
      advice: "Delete the extra entry or correct its number, on the phone that recorded it.",
    },
    duplicateApplication: {
      title: "Entered on two phones",
      advice:
        "The product, plot and day are the same. If it was one job, delete the extra entry on the phone that recorded it.",
    },
    waitingDays: {
      title: "Waiting period missing",
      advice: "Enter the days from the label, or 0 if it has none.",
    },
    registrationNo: {
      title: "Registration number missing",
      advice: "Enter the number from the label once. It then appears on every spray.",
    },
    certificateNo: {
      title: "Certificate number missing",
      advice: "Enter each operator’s number once. It then appears on every spray.",
    },
    eppoCode: {
      title: "Species missing",
      advice: "Choose each plot’s crop, such as Apple or Pear.",
    },
    parcelNo: {
      title: "Parcel number missing",
      advice: "Enter each plot’s parcel number once. It then appears on every spray.",
    },
    stockShortfall: {
      title: "More used than bought",
      advice: "Add the missing purchase, or set the stock you had before your first entry.",
    },
  },
  clearance: {
    title: "Harvest clearance",
    summary_one: "{{clearCount}} of {{count}} plot clear to harvest",
    summary_other: "{{clearCount}} of {{count}} plots clear to harvest",
    clear: "Clear",
    clearToHarvest: "Clear to harvest",
    from: "From {{date}}",
    unknown: "Unknown",
    inDays_one: "in {{count}} day",
    inDays_other: "in {{count}} days",
    sprayCause_one: "sprayed {{date}} · waits {{count}} day",
    sprayCause_other: "sprayed {{date}} · waits {{count}} days",
    unknownCause: "Add the waiting period of {{products}}",
    dataAge_one: "Includes the {{device}} phone up to {{time}}",
    dataAge_other: "Includes {{count}} other phones. Oldest data: {{device}}, {{time}}",
    ownDataOnly: "Counts only the sprays recorded on this phone",
    standardRule:
      "Earliest harvest = spray date + waiting days. If your scheme counts one more day, turn that on in Settings.",
    extraDayRule: "Earliest harvest = spray date + waiting days + 1 day, as chosen in Settings.",
    empty: "Add your plots to see from which day each one can be picked.",
  },
  plot: {
    figures: {
      sprayCount: "Sprays",
      nitrogenKgPerHa: "N kg/ha",
      copperKgPerHa: "Cu kg/ha",
      yieldTonnesPerHa: "Yield t/ha",
    },
    productsUsed: "Products used",
    perHectare: "Per hectare",
    productUse_one: "Once · on {{date}}",
    productUse_other: "{{count}} times · last on {{date}}",
    noEntries:
      "This plot’s sprays, fertilizations and deliveries appear here. You can choose another season above.",
  },
  timeline: {
    title: "Timeline",
    lanes: {
      fertilization: "Fertilizer",
      spray: "Sprays",
      waiting: "Waiting",
      harvestDelivery: "Harvest",
    },
    waitingInterval: "Waiting period from {{start}}, earliest harvest {{end}}",
  },
  copper: {
    title: "Copper in seven years",
    total: "{{total}} of {{limit}} kg/ha",
    coverage_one: "{{count}} of these 7 years has entries",
    coverage_other: "{{count}} of these 7 years have entries",
  },
  stock: {
    title: "Stock",
    summary_one: "{{count, number}} product in stock",
    summary_other: "{{count, number}} products in stock",
    atSeasonEnd: "At the end of {{season}}",
    shortfall: "{{quantity}} short",
    search: "Search products",
    carriedOver: "Carried over",
    turnover: "Bought {{purchased}} · used {{used}}",
    formula:
      "Stock = opening stock + purchases − use, carried from season to season. Soil fertilizers appear only if they have an opening stock.",
    emptyTitle: "Nothing in stock yet",
    emptyMessage: "Record what you buy. Each spray and fertilization is then taken off for you.",
    addPurchase: "Add purchase",
    setOpeningStock: "Set opening stock",
    figures: {
      openingQuantity: "At the start of {{season}}",
      purchasedQuantity: "Bought",
      usedQuantity: "Used",
    },
    movements: "Movements",
    noMovements: "Nothing was bought or used in {{season}}.",
    remaining: "Stock {{quantity}}",
  },
};
