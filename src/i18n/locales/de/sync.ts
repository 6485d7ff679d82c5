import type { sync as english } from "../en/sync";

export const sync: typeof english = {
  sendNow: "Jetzt senden",
  importMasterData: "Stammdaten importieren",
  connectAccount: "Konto verbinden",
  reconnect: "Neu verbinden",
  connectOnSyncTab: "Verbinden Sie unter „Abgleich“ ein Konto, um Ihre Einträge zu senden.",
  entriesAreSafe: "Ihre Einträge sind auf diesem Handy sicher.",
  lastSent: "Zuletzt gesendet: {{time}}",
  neverSent: "Noch nichts gesendet",
  exchangeDirectory: "Austauschordner",
  linkedTo: "Verbunden mit {{provider}}",
  masterData: "Stammdaten",
  settings: "Einstellungen",
  status: {
    notLinked: "Kein Konto verbunden",
    notLinkedMessage:
      "Ihre Einträge bleiben auf diesem Handy. Verbinden Sie ein Cloud-Konto, um das Betriebsheft am PC zu drucken.",
    ready: "Bereit zum Senden",
    allSent: "Alle Einträge gesendet",
    waiting_one: "{{count, number}} Eintrag noch nicht gesendet",
    waiting_other: "{{count, number}} Einträge noch nicht gesendet",
    sending: "Wird gesendet …",
    offline: "Keine Verbindung",
    offlineWaiting_one: "Keine Verbindung – {{count, number}} Eintrag wartet.",
    offlineWaiting_other: "Keine Verbindung – {{count, number}} Einträge warten.",
  },
  steps: {
    reading: "Austauschordner wird geprüft",
    writing: "Einträge werden hochgeladen",
    building: "Betriebsheft wird aktualisiert",
  },
  run: {
    sent_one: "{{count, number}} Eintrag gesendet",
    sent_other: "{{count, number}} Einträge gesendet",
    upToDate: "Alles auf dem neuesten Stand",
    partial: "Einträge gesendet, Betriebsheft nicht aktualisiert",
    failed: "Senden nicht möglich",
  },
  history: {
    title: "Letzte Übertragungen",
    emptyMessage: "Jede Übertragung erscheint hier mit Uhrzeit und Ergebnis.",
  },
  masterDataChanged: {
    title: "masterdata.xlsx wurde geändert",
    message: "Importieren Sie die Stammdaten, um die Änderungen vom PC zu übernehmen.",
  },
  fileProblem: {
    unreadableTitle: "{{fileName}} ist nicht lesbar",
    missingTitle: "{{fileName}} fehlt",
    damaged:
      "Die neuesten Einträge jenes Handys fehlen hier vielleicht. Senden Sie von jenem Handy, um die Datei zu reparieren.",
    missing:
      "Die Einträge bleiben hier erhalten. Senden Sie von jenem Handy oder stellen Sie es unter „Handys im Betrieb“ wieder her.",
    newerVersion:
      "Sie stammt von einer neueren Espalier-Version. Aktualisieren Sie die App auf diesem Handy, um die neuesten Einträge zu sehen.",
    forbidden: "Ihr Konto darf sie nicht öffnen. Bitten Sie den Besitzer des Ordners um Zugriff.",
    tooLarge:
      "Sie ist größer als 50 MB. Verschieben Sie sie am PC aus dem Ordner und senden Sie dann von jenem Handy.",
  },
  devices: {
    title: "Handys im Betrieb",
    thisDevice: "{{deviceLabel}} (dieses Handy)",
    fileProblem: "Datei fehlt oder ist nicht lesbar",
    addTitle: "Weiteres Handy hinzufügen",
    addMessage:
      "Verbinden Sie es mit demselben Austauschordner. Dann sehen alle sämtliche Einträge und Wartezeiten, und jedes Handy bearbeitet seine eigenen.",
  },
  label: {
    title: "Gerätename",
    field: "Name dieses Handys",
    hint: "Unterscheidet die Einträge dieses Handys von anderen, etwa „Traktor“ oder „Keller“. Jedes Handy braucht einen eigenen.",
    invalid:
      "Nur Buchstaben, Ziffern, Leerzeichen und Bindestriche, am Anfang ein Buchstabe oder eine Ziffer",
    save: "Namen speichern",
  },
  conflict: {
    resolve: "Umbenennen oder wiederherstellen",
    title: "Ein anderes Handy heißt „{{deviceLabel}}“",
    message:
      "Es wurde nichts überschrieben. Sind beide Handys im Einsatz, geben Sie diesem einen eigenen Namen. Ersetzt dieses Handy das andere, stellen Sie es wieder her.",
    unreadableMessage:
      "Sie enthält vielleicht Einträge eines anderen Handys. Sie bleibt unverändert und lässt sich nicht wiederherstellen.",
    rename: "Anderen Namen wählen",
    renameDescription: "Beide Handys behalten ihre eigenen Einträge",
  },
  restore: {
    action: "„{{deviceLabel}}“ wiederherstellen",
    title: "Als „{{deviceLabel}}“ fortfahren?",
    message:
      "Tun Sie das, wenn jenes Handy ersetzt wurde oder verloren ging. Dieses Handy übernimmt Namen und Einträge und behält auch seine eigenen.",
    confirm: "Hier wiederherstellen",
    done: "Dieses Handy heißt jetzt „{{deviceLabel}}“",
  },
  unlink: {
    action: "Konto trennen",
    description: "Meldet ab. Ihre Einträge bleiben auf diesem Handy.",
    title: "Dieses Handy trennen?",
    message:
      "Es meldet sich ab und sendet nicht mehr. Alle Einträge bleiben auf dem Handy, die Dateien im Austauschordner.",
    confirm: "Trennen",
    done: "Konto getrennt",
  },
  errors: {
    unreachable: {
      title: "Der Speicherdienst ist nicht erreichbar",
      message: "Prüfen Sie die Verbindung und versuchen Sie es erneut.",
    },
    timeout: {
      title: "Der Speicherdienst hat nicht rechtzeitig geantwortet",
      message: "Versuchen Sie es bei besserem Empfang erneut.",
    },
    unauthorized: {
      title: "Ihre Anmeldung ist abgelaufen",
      message: "Verbinden Sie Ihr Konto neu, um fortzufahren.",
    },
    forbidden: {
      title: "Keine Berechtigung für diesen Ordner",
      message: "Bitten Sie den Besitzer um Schreibrechte oder wählen Sie einen anderen Ordner.",
    },
    notFound: {
      title: "Ordner oder Datei nicht gefunden",
      message: "Prüfen Sie am PC, ob der Ordner verschoben wurde, und versuchen Sie es erneut.",
    },
    quotaExceeded: {
      title: "Ihr Cloud-Konto ist voll",
      message: "Geben Sie im Konto Platz frei und versuchen Sie es erneut.",
    },
    locked: {
      title: "Eine Datei im Ordner ist gesperrt",
      message: "Schließen Sie sie am PC und versuchen Sie es erneut.",
    },
    rateLimited: {
      title: "Der Speicherdienst ist ausgelastet",
      message: "Warten Sie einige Minuten und versuchen Sie es erneut.",
    },
    serverError: {
      title: "Der Speicherdienst hat eine Störung",
      message: "Versuchen Sie es später erneut.",
    },
    unexpectedResponse: {
      title: "Dieses Netz verlangt vielleicht eine Anmeldung",
      message:
        "Statt des Speicherdienstes hat eine Webseite geantwortet. Melden Sie sich im Browser am WLAN an oder nutzen Sie mobile Daten.",
    },
    invalidPath: {
      title: "Der Speicherdienst lehnt diesen Namen ab",
      message: "Wählen Sie einen anderen Ordner oder Gerätenamen.",
    },
    invalidServerUrl: {
      title: "Die Serveradresse stimmt nicht",
      message: "Kopieren Sie sie aus den Einstellungen Ihres Anbieters.",
    },
    insecureServerUrl: {
      title: "Die Serveradresse ist nicht sicher",
      message: "Verwenden Sie eine Adresse, die mit https:// beginnt.",
    },
    cancelled: {
      title: "Die Anmeldung wurde nicht abgeschlossen",
      message: "Starten Sie sie erneut, wenn Sie so weit sind.",
    },
    labelConflict: {
      title: "Ein anderes Handy verwendet diesen Namen",
      message: "Im Ordner wurde nichts überschrieben.",
    },
    newerVersion: {
      title: "Eine Datei stammt von einer neueren Espalier-Version",
      message: "Aktualisieren Sie die App und senden Sie erneut.",
    },
    tooLarge: {
      title: "Die Datei dieses Handys ist größer als 50 MB",
      message:
        "Falls ein anderes Programm sie verändert hat, verschieben Sie sie am PC aus dem Ordner und senden Sie erneut.",
    },
    storageFull: {
      title: "Der Speicher dieses Handys ist voll",
      message:
        "Das Handy konnte das Ergebnis nicht vermerken. Geben Sie Platz frei und versuchen Sie es erneut.",
    },
    unknown: {
      title: "Etwas ist schiefgelaufen",
      message:
        "Versuchen Sie es erneut. Bleibt der Fehler, exportieren Sie in den Einstellungen die Protokolldatei.",
    },
  },
};
