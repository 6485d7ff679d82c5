export const sync = {
  sendNow: "Send now",
  importMasterData: "Import master data",
  connectAccount: "Connect account",
  reconnect: "Reconnect",
  connectOnSyncTab: "Connect an account on the Sync tab to send your entries.",
  entriesAreSafe: "Your entries are safe on this phone.",
  lastSent: "Last sent {{time}}",
  neverSent: "Nothing sent yet",
  exchangeDirectory: "Exchange folder",
  linkedTo: "Linked to {{provider}}",
  masterData: "Master data",
  settings: "Settings",
  status: {
    notLinked: "No account connected",
    notLinkedMessage:
      "Your entries stay on this phone. Connect a file-sync account to print the record book on your PC.",
    ready: "Ready to send",
    allSent: "All entries sent",
    waiting_one: "{{count, number}} entry waiting to be sent",
    waiting_other: "{{count, number}} entries waiting to be sent",
    sending: "Sending…",
    offline: "No connection",
    offlineWaiting_one: "No connection — {{count, number}} entry waiting.",
    offlineWaiting_other: "No connection — {{count, number}} entries waiting.",
  },
  steps: {
    reading: "Checking the exchange folder",
    writing: "Uploading your entries",
    building: "Updating the record book",
  },
  run: {
    sent_one: "{{count, number}} entry sent",
    sent_other: "{{count, number}} entries sent",
    upToDate: "Everything is up to date",
    partial: "Entries sent, record book not updated",
    failed: "Could not send",
  },
  history: {
    title: "Recent sends",
    emptyMessage: "Each send appears here with its time and result.",
  },
  masterDataChanged: {
    title: "masterdata.xlsx has changed",
    message: "Import master data to get the changes from your PC.",
  },
  fileProblem: {
    unreadableTitle: "{{fileName}} cannot be read",
    missingTitle: "{{fileName}} is missing",
    damaged:
      "That phone’s newest entries may be missing here. Send from that phone to repair the file.",
    missing:
      "Its entries are kept here. Send from that phone, or restore it under “Phones on this farm”.",
    newerVersion:
      "A newer version of Espalier wrote it. Update the app on this phone to see its newest entries.",
    forbidden: "Your account may not open it. Ask the folder’s owner for access.",
    tooLarge:
      "It is larger than 50 MB. Move it out of the folder on your PC, then send from that phone.",
  },
  devices: {
    title: "Phones on this farm",
    thisDevice: "{{deviceLabel}} (this phone)",
    fileProblem: "File missing or unreadable",
    addTitle: "Adding another phone",
    addMessage:
      "Connect it to the same exchange folder. Everyone then sees all entries and waiting periods, and each phone edits its own.",
  },
  label: {
    title: "Device label",
    field: "Label of this phone",
    hint: "Tells this phone’s entries apart from others, such as “Tractor” or “Cellar”. Each phone needs its own.",
    invalid: "Use only letters, digits, spaces and hyphens, and start with a letter or digit",
    save: "Save label",
  },
  conflict: {
    resolve: "Choose label or restore",
    title: "Another phone is called “{{deviceLabel}}”",
    message:
      "Nothing was overwritten. If both phones are in use, give this one its own label. If this phone replaces the other one, restore it.",
    unreadableMessage:
      "It may hold another phone’s entries, so it stays as it is and cannot be restored.",
    rename: "Choose another label",
    renameDescription: "Both phones keep their own entries",
  },
  restore: {
    action: "Restore “{{deviceLabel}}”",
    title: "Continue as “{{deviceLabel}}”?",
    message:
      "Do this if that phone was replaced or lost. This phone takes over its label and entries, and keeps its own entries too.",
    confirm: "Restore on this phone",
    done: "This phone is now “{{deviceLabel}}”",
  },
  unlink: {
    action: "Unlink account",
    description: "Signs out. Your entries stay on this phone.",
    title: "Unlink this phone?",
    message:
      "It signs out and stops sending. All entries stay on this phone, and the files stay in the exchange folder.",
    confirm: "Unlink",
    done: "Account unlinked",
  },
  errors: {
    unreachable: {
      title: "The storage service cannot be reached",
      message: "Check the connection, then try again.",
    },
    timeout: {
      title: "The storage service did not answer in time",
      message: "Try again where the signal is better.",
    },
    unauthorized: {
      title: "Your sign-in has expired",
      message: "Reconnect your account to continue.",
    },
    forbidden: {
      title: "No permission for this folder",
      message: "Ask its owner to allow editing, or choose another folder.",
    },
    notFound: {
      title: "The folder or a file was not found",
      message: "Check on your PC that the folder was not moved, then try again.",
    },
    quotaExceeded: {
      title: "Your file-sync account is full",
      message: "Free some space in the account, then try again.",
    },
    locked: {
      title: "A file in the folder is locked",
      message: "Close it on your PC, then try again.",
    },
    rateLimited: {
      title: "The storage service is busy",
      message: "Wait a few minutes, then try again.",
    },
    serverError: {
      title: "The storage service has a problem",
      message: "Try again later.",
    },
    unexpectedResponse: {
      title: "This network may need a login",
      message:
        "A web page answered instead of the storage service. Sign in to the Wi-Fi in your browser, or use mobile data.",
    },
    invalidPath: {
      title: "The storage service rejects this name",
      message: "Choose another folder or device label.",
    },
    invalidServerUrl: {
      title: "The server address is not right",
      message: "Copy it from your provider’s settings page.",
    },
    insecureServerUrl: {
      title: "The server address is not secure",
      message: "Use an address that starts with https://.",
    },
    cancelled: {
      title: "The sign-in was not completed",
      message: "Start it again when you are ready.",
    },
    labelConflict: {
      title: "Another phone uses this label",
      message: "Nothing in the folder was overwritten.",
    },
    newerVersion: {
      title: "A file is from a newer version of Espalier",
      message: "Update the app, then send again.",
    },
    tooLarge: {
      title: "This phone’s file is larger than 50 MB",
      message:
        "If another program changed it, move it out of the folder on your PC and send again.",
    },
    storageFull: {
      title: "This phone’s storage is full",
      message: "The phone could not note the result. Free some space, then try again.",
    },
    unknown: {
      title: "Something went wrong",
      message: "Try again. If it keeps happening, export the log file in Settings.",
    },
  },
};
