export const onboarding = {
  offlineMessage: "Connecting an account needs Wi-Fi or mobile data.",
  provider: {
    title: "Where do you sync your files?",
    message:
      "Choose the service that also runs on your PC. Your entries go only to your own account.",
    browser: "Sign in with your browser",
    serverAndBrowser: "Your own server or a hosted one",
    appPassword: "A NAS or another provider",
  },
  signIn: {
    title: "Sign in to {{provider}}",
    browser: "Your browser opens so that you can allow access. Espalier never sees your password.",
    serverAndBrowser:
      "Enter your server’s address. Allow access in the browser, then come back here.",
    appPassword: "You find the WebDAV address and app passwords in your provider’s settings.",
    serverUrl: "Server address",
    username: "User name",
    password: "App password",
    showPassword: "Show password",
    hidePassword: "Hide password",
    submit: "Sign in",
    openBrowser: "Sign in with browser",
    privacyTitle: "Your sign-in stays on this phone",
    privacyMessage: "It is stored encrypted and used only for your storage service.",
    stop: "Stop waiting",
    reconnected: "Account reconnected",
    errors: {
      unauthorized: {
        title: "The sign-in was refused",
        message: "Check the user name and password.",
      },
      unreachable: {
        title: "The server cannot be reached",
        message: "Check the address and your connection.",
      },
      unexpectedResponse: {
        title: "No file-sync service answered",
        message: "Check the address, and whether this Wi-Fi needs a login.",
      },
      notFound: {
        title: "Nothing was found at this address",
        message: "Check the part after the server name.",
      },
    },
  },
  directory: {
    title: "Choose the exchange folder",
    message: "Your PC and all phones on the farm use the same folder.",
    otherAccountMessage:
      "Your farm’s files were not found in this account. The folder you choose receives all entries of this phone.",
    root: "Top level",
    content: {
      loading: "Looking inside…",
      missing: "Will be created for you",
      records: "Already holds Espalier entries",
      masterData: "Holds masterdata.xlsx",
      other: "No farm files here yet",
    },
    parent: "Up one level",
    submit: "Use this folder",
  },
  newDirectory: {
    title: "New folder",
    message: "Location: {{parentPath}}",
    name: "Folder name",
    invalid: 'Leave out \\ / : * ? " < > | and a final dot',
    submit: "Add folder",
  },
  format: {
    title: "Choose the exchange format",
    message: "It decides which files appear on your PC. You can change it later in Settings.",
    spreadsheet: {
      title: "Spreadsheet",
      description: "A record book ready to print, for Excel or LibreOffice",
    },
    farmProgram: {
      title: "Farm program",
      description: "CSV files to import into a farm management program",
    },
  },
  device: {
    title: "New phone, or restore one?",
    message:
      "This folder already holds entries. If this phone replaces an old one, restore it to go on editing its entries.",
    new: "New phone on this farm",
    newDescription: "Sees the others’ entries and adds its own",
    submitNew: "Add as a new phone",
  },
};
