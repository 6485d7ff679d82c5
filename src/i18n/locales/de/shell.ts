import type { shell as english } from "../en/shell";

export const shell: typeof english = {
  welcome: {
    tagline: "Ihr Betriebsheft: in der Anlage geführt, am Schreibtisch gedruckt.",
    record: {
      title: "Überall erfassen",
      message: "Jeder Eintrag wird zuerst auf diesem Handy gespeichert.",
    },
    send: {
      title: "In den Austauschordner senden",
      message: "Ein Ordner, den Ihr PC laufend abgleicht.",
    },
    print: {
      title: "Am PC drucken",
      message: "Öffnen Sie dort das Betriebsheft und drucken Sie es.",
    },
    connect: "Cloud-Konto verbinden",
    skip: "Ohne Konto beginnen",
  },
  tabs: {
    spray: "Spritzungen",
    fertilization: "Düngung",
    harvestDelivery: "Ernte",
    purchase: "Einkäufe",
    sync: "Abgleich",
  },
  waitingCount: "{{count, number}} offen",
  season: "Saison",
  seasonValue: "Saison {{season}}",
  openRecordBook: "Betriebsheft",
  exportLog: "Protokoll exportieren",
  exportRawData: "Rohdaten exportieren",
  loadFailure: {
    title: "Das Betriebsheft lässt sich nicht öffnen",
    message:
      "Es wurde nichts geändert oder gelöscht. Versuchen Sie es erneut. Hilft das nicht, exportieren Sie die Rohdaten, damit sich Ihre Einträge wiederherstellen lassen.",
    newerVersionMessage:
      "Es wurde mit einer neueren Version von Espalier gespeichert. Es wurde nichts geändert oder gelöscht. Aktualisieren Sie die App.",
  },
  renderFailure: {
    title: "Etwas ist schiefgegangen",
    message:
      "Diese Ansicht konnte nicht angezeigt werden. Ihre gespeicherten Einträge sind sicher.",
  },
  notFound: {
    title: "Diese Seite gibt es nicht",
    message: "Der Link ist vielleicht veraltet. Ihre Einträge sind sicher.",
    action: "Zu meinen Einträgen",
  },
};
