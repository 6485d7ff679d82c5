export const workbook = {
  title: "Espalier master data",
  sheets: {
    instructions: "Instructions",
    plots: "Plots",
    products: "Products",
    operators: "Operators",
  },
  columns: {
    id: "ID",
    name: "Name",
    crop: "Crop",
    variety: "Variety",
    areaHa: "Area (ha)",
    plantingYear: "Planting year",
    parcelNo: "Parcel no.",
    kind: "Kind",
    unit: "Unit",
    waitingDays: "Waiting days",
    wineWaitingDays: "Waiting days (wine)",
    registrationNo: "Registration no.",
    activeIngredient: "Active ingredient",
    nPercent: "N %",
    copperPercent: "Copper %",
    densityKgPerL: "Density (kg/l)",
    maxDosePerHa: "Max dose per ha",
    maxApplicationCount: "Max applications",
    openingStock: "Opening stock",
    certificateNo: "Certificate no.",
  },
  instructions: {
    usage: {
      title: "How it works",
      text: "Fill in the sheets Plots, Products and Operators, one row each. Save the file as masterdata.xlsx in your exchange folder, or copy it to your phone. Then tap “Import master data” in Espalier. The app never changes this file.",
    },
    id: {
      title: "ID",
      text: "Give each new row a code of its own, such as P01. Never change or reuse an ID, including the long ones from the app: your entries refer to it.",
    },
    plots: {
      title: "Plots",
      text: "Enter the area in hectares and the planting year with four digits. Crop is Fruit, Wine or, better, the species: {{species}}.",
    },
    products: {
      title: "Products",
      text: "Kind is Pesticide, Foliar fertilizer or Fertilizer. Unit is kg or l; the maximum dose and the opening stock use the same unit.",
    },
    waitingDays: {
      title: "Waiting days",
      text: "Enter 0 if the label sets no waiting period. For a pesticide, an empty cell means unknown, and the app warns you at harvest. Fill in “Waiting days (wine)” only if the period differs for grapevine.",
    },
    optional: {
      title: "Optional columns",
      text: "Parcel no., Certificate no. and all product columns after “Waiting days” may stay empty. You can add columns and sheets of your own.",
    },
    removal: {
      title: "Removing a row",
      text: "The next import deactivates what you delete here. Earlier entries keep it.",
    },
  },
  location: {
    sheet: "Sheet {{sheetName}}",
    row: "Sheet {{sheetName}}, row {{rowNumber}}",
    column: "Column {{letter}}",
    value: "“{{value}}”",
  },
  errors: {
    missingSheet:
      "This sheet is missing. Add it, or correct its name. The file has: {{sheetNames}}.",
    duplicateSheet: "Sheet {{sheetName}} is for the same data. Rename or delete one of them.",
    missingColumn: "The column “{{header}}” is missing. Add it, or correct its heading.",
    duplicateColumn: "Column {{letter}} is for the same data. Rename or delete one of them.",
    duplicateId: "Row {{rowNumber}} has the same ID. Give each row its own.",
    required: "Fill in this cell.",
    number: "Enter a number from {{minimum}} to {{maximum}}.",
    integer: "Enter a whole number from {{minimum}} to {{maximum}}.",
    ambiguousNumber:
      "The separator in this text could mark decimals or thousands. Format the cell as a number and type it again.",
    unknownUnit: "The text after the number is not a unit that fits here. Enter only the number.",
    date: "This cell holds a date. Format it as text or as a number and type the value again.",
    formulaError: "The formula gives an error. Correct it, or type the value.",
    uncalculatedFormula:
      "The formula has no saved result. Open the file in your spreadsheet program and save it again.",
    tooManyDigits:
      "This number has lost its last digits. Format the cell as text and type it again.",
    crop: "Enter Fruit, Wine or a species such as Apple.",
    kind: "Enter Pesticide, Foliar fertilizer or Fertilizer.",
    unit: "Enter kg or l.",
  },
  fileErrors: {
    empty: {
      title: "The file is empty",
      message: "It may still be on its way from your PC. Wait a moment or save it again.",
    },
    damaged: {
      title: "The file is incomplete or damaged",
      message: "Open it on your PC, save it again and wait until it has been transferred.",
    },
    tooLarge: {
      title: "The file is too large",
      message:
        "The limit is 5 MB, or 50 MB unpacked. Remove pictures and sheets that you do not need.",
    },
    tooManyRows: {
      title: "A sheet has too many rows",
      message: "The limit is 10,000 rows. Keep only what you use on your farm.",
    },
    passwordProtected: {
      title: "The file is protected by a password",
      message: "Open it on your PC and save it without a password.",
    },
    legacyFormat: {
      title: "The file has an old format",
      message:
        "Espalier cannot read .xls files. Use “Save as” on your PC and choose Excel workbook (.xlsx).",
    },
    notAWorkbook: {
      title: "The file is not an Excel workbook",
      message:
        "Use “Save as” in your spreadsheet program and choose Excel workbook (.xlsx). Renaming is not enough.",
    },
  },
};
