export const masterDataImport = {
  title: "Import master data",
  sources: {
    title: "Bring in your lists",
    message:
      "One spreadsheet holds your plots, products and operators. Espalier checks all of it before it changes anything.",
  },
  pickFile: { title: "Choose a file", message: "An .xlsx file on this phone" },
  starter: {
    title: "No spreadsheet yet?",
    message: "The starter has the right columns, instructions and what you entered on this phone.",
    share: "Share starter spreadsheet",
  },
  running: "Working on the spreadsheet…",
  imported: {
    title: "Import complete",
    message: "New entries use these plots, products and operators.",
  },
  fileContent: "In the spreadsheet",
  changes: { added: "Added", changed: "Changed", deactivated: "Deactivated", none: "No changes" },
  truncatedList_one: "{{list}} and {{count, number}} more",
  truncatedList_other: "{{list}} and {{count, number}} more",
  skipped: {
    title: "Not read",
    headers_one: "{{sheetName}}: column {{list}}",
    headers_other: "{{sheetName}}: columns {{list}}",
    rowNumbers_one: "{{sheetName}}: total or note in row {{list}}",
    rowNumbers_other: "{{sheetName}}: totals or notes in rows {{list}}",
  },
  confirmation: {
    title: "Is this the right file?",
    message:
      "It lacks much of what you imported before. The following would be deactivated. Earlier entries keep it.",
    confirm: "Import and deactivate",
    cancel: "Keep my master data",
  },
  errorCount_one: "{{count, number}} thing to correct",
  errorCount_other: "{{count, number}} things to correct",
  correctErrors: "Correct the spreadsheet, save it and import it again.",
  unchanged: "Your master data is unchanged.",
  fileNotFound: {
    title: "Master data file not found in folder",
    message:
      "There is no masterdata.xlsx in {{path}}. Espalier can create it, with instructions and what you entered on this phone.",
  },
  starterCreated: {
    title: "Starter spreadsheet created",
    message:
      "On your PC, open masterdata.xlsx in {{path}}, fill it in and save it. Then tap “Import master data” on the Sync tab.",
  },
  offline: {
    title: "No connection",
    message:
      "Import when you are back online. Until then you can add plots, products and operators by hand.",
  },
  failed: "Import failed",
  storageFailure: "This phone’s storage may be full. Free some space, then try again.",
  readFailure: "The file could not be opened. Download it to this phone, then try again.",
  createStarter: "Create starter spreadsheet",
  otherSources: "Other ways to import",
  pickAgain: "Choose the file again",
};
