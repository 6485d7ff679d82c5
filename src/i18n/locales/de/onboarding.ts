import type { onboarding as english } from "../en/onboarding";

export const onboarding: typeof english = {
  offlineMessage: "Zum Verbinden brauchen Sie WLAN oder mobile Daten.",
  provider: {
    title: "Wo liegen Ihre Dateien?",
    message:
      "Wählen Sie den Dienst, der auch auf Ihrem PC läuft. Ihre Einträge gehen nur an Ihr eigenes Konto.",
    browser: "Anmeldung im Browser",
    serverAndBrowser: "Eigener oder gemieteter Server",
    appPassword: "NAS oder anderer Anbieter",
  },
  signIn: {
    title: "Bei {{provider}} anmelden",
    browser:
      "Ihr Browser öffnet sich, damit Sie den Zugriff erlauben können. Espalier sieht Ihr Passwort nie.",
    serverAndBrowser:
      "Geben Sie die Adresse Ihres Servers ein. Erlauben Sie den Zugriff im Browser und kehren Sie dann hierher zurück.",
    appPassword:
      "WebDAV-Adresse und App-Passwörter finden Sie in den Einstellungen Ihres Anbieters.",
    serverUrl: "Serveradresse",
    username: "Benutzername",
    password: "App-Passwort",
    showPassword: "Passwort anzeigen",
    hidePassword: "Passwort verbergen",
    submit: "Anmelden",
    openBrowser: "Im Browser anmelden",
    privacyTitle: "Ihre Anmeldung bleibt auf dem Handy",
    privacyMessage:
      "Sie wird verschlüsselt gespeichert und nur für Ihren Speicherdienst verwendet.",
    stop: "Nicht mehr warten",
    reconnected: "Konto wieder verbunden",
    errors: {
      unauthorized: {
        title: "Die Anmeldung wurde abgelehnt",
        message: "Prüfen Sie Benutzername und Passwort.",
      },
      unreachable: {
        title: "Der Server ist nicht erreichbar",
        message: "Prüfen Sie Adresse und Verbindung.",
      },
      unexpectedResponse: {
        title: "Kein Speicherdienst hat geantwortet",
        message: "Prüfen Sie die Adresse und ob dieses WLAN eine Anmeldung verlangt.",
      },
      notFound: {
        title: "Unter dieser Adresse wurde nichts gefunden",
        message: "Prüfen Sie den Teil nach dem Servernamen.",
      },
    },
  },
  directory: {
    title: "Austauschordner wählen",
    message: "Ihr PC und alle Handys im Betrieb verwenden denselben Ordner.",
    otherAccountMessage:
      "Die Dateien Ihres Betriebs wurden in diesem Konto nicht gefunden. Der gewählte Ordner erhält alle Einträge dieses Handys.",
    root: "Oberste Ebene",
    content: {
      loading: "Wird geöffnet …",
      missing: "Wird für Sie angelegt",
      records: "Enthält bereits Einträge aus Espalier",
      masterData: "Enthält masterdata.xlsx",
      other: "Noch keine Betriebsdateien",
    },
    parent: "Eine Ebene höher",
    submit: "Diesen Ordner verwenden",
  },
  newDirectory: {
    title: "Neuer Ordner",
    message: "Ort: {{parentPath}}",
    name: "Ordnername",
    invalid: 'Ohne \\ / : * ? " < > | und ohne Punkt am Ende',
    submit: "Ordner hinzufügen",
  },
  format: {
    title: "Austauschformat wählen",
    message:
      "Es bestimmt, welche Dateien auf Ihrem PC erscheinen. Sie können es später in den Einstellungen ändern.",
    spreadsheet: {
      title: "Tabelle",
      description: "Ein druckfertiges Betriebsheft für Excel oder LibreOffice",
    },
    farmProgram: {
      title: "Betriebssoftware",
      description: "CSV-Dateien zum Import in eine Betriebssoftware",
    },
  },
  device: {
    title: "Neues Handy oder wiederherstellen?",
    message:
      "Dieser Ordner enthält schon Einträge. Ersetzt dieses Handy ein altes, stellen Sie es wieder her, um dessen Einträge weiter zu bearbeiten.",
    new: "Neues Handy im Betrieb",
    newDescription: "Sieht die Einträge der anderen und ergänzt eigene",
    submitNew: "Als neues Handy hinzufügen",
  },
};
