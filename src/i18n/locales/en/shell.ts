export const shell = {
  welcome: {
    tagline: "Your record book, written in the orchard and printed at your desk.",
    record: { title: "Record anywhere", message: "Every entry is saved on this phone first." },
    send: {
      title: "Send to your exchange folder",
      message: "A folder that your PC keeps in sync.",
    },
    print: { title: "Print from your PC", message: "Open the record book there and print it." },
    connect: "Connect file-sync account",
    skip: "Skip and enter by hand",
  },
  tabs: {
    spray: "Sprays",
    fertilization: "Fertilizing",
    harvestDelivery: "Harvest",
    purchase: "Purchases",
    sync: "Sync",
  },
  waitingCount: "{{count, number}} waiting",
  season: "Season",
  seasonValue: "Season {{season}}",
  openRecordBook: "Record book",
  exportLog: "Export log file",
  exportRawData: "Export raw data",
  loadFailure: {
    title: "The record book could not be opened",
    message:
      "Nothing was changed or deleted. Try again. If this keeps happening, export the raw data so that your entries can be recovered.",
    newerVersionMessage:
      "It was saved by a newer version of Espalier. Nothing was changed or deleted. Update the app to open it.",
  },
  renderFailure: {
    title: "Something went wrong",
    message: "This screen could not be shown. Your saved entries are safe.",
  },
  notFound: {
    title: "This page does not exist",
    message: "The link may be out of date. Your entries are safe.",
    action: "Go to my records",
  },
};
