export const backup = {
  save: "Save a backup",
  saveDescription: "This phone’s entries and master data in one file",
  restore: "Restore a backup",
  restoreDescription: "Adds the entries from a backup file",
  confirmTitle: "Restore this backup?",
  confirmMessage:
    "Its entries and master data are added to this phone. Where both have the same entry, the newer change counts.",
  confirm: "Restore backup",
  restored: "Backup restored",
  errorTitle: "Nothing was restored",
  errors: {
    malformed:
      "The file is incomplete or is not a backup. Choose a file named espalier-backup or records, ending in .json.",
    invalid: "The file was changed or is not from Espalier. Choose another backup.",
    newerVersion: "The backup is from a newer version of Espalier. Update the app, then try again.",
    tooLarge: "The file is larger than 50 MB. Choose another backup.",
    readFailed: "The file could not be opened. Copy it to this phone, then try again.",
  },
};
