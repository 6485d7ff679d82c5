import type { workbook as english } from "../en/workbook";

export const workbook: typeof english = {
  title: "Espalier-Stammdaten",
  sheets: {
    instructions: "Anleitung",
    plots: "Anlagen",
    products: "Mittel",
    operators: "Anwender",
  },
  columns: {
    id: "ID",
    name: "Name",
    crop: "Kultur",
    variety: "Sorte",
    areaHa: "Fläche (ha)",
    plantingYear: "Pflanzjahr",
    parcelNo: "Parzellennr.",
    kind: "Art",
    unit: "Einheit",
    waitingDays: "Wartezeit (Tage)",
    wineWaitingDays: "Wartezeit Wein (Tage)",
    registrationNo: "Zulassungsnr.",
    activeIngredient: "Wirkstoff",
    nPercent: "N %",
    copperPercent: "Kupfer %",
    densityKgPerL: "Dichte (kg/l)",
    maxDosePerHa: "Max. Aufwand pro ha",
    maxApplicationCount: "Max. Anwendungen",
    openingStock: "Anfangsbestand",
    certificateNo: "Ausweisnr.",
  },
  instructions: {
    usage: {
      title: "So geht es",
      text: "Füllen Sie die Blätter Anlagen, Mittel und Anwender zeilenweise aus. Speichern Sie die Datei als masterdata.xlsx im Austauschordner oder kopieren Sie sie aufs Handy. Tippen Sie dann in Espalier auf „Stammdaten importieren“. Die App ändert diese Datei nie.",
    },
    id: {
      title: "ID",
      text: "Geben Sie jeder neuen Zeile ein eigenes Kürzel, etwa A01. Ändern Sie eine ID nie und vergeben Sie sie nicht neu, auch nicht die langen aus der App: Ihre Einträge verweisen darauf.",
    },
    plots: {
      title: "Anlagen",
      text: "Geben Sie die Fläche in Hektar und das Pflanzjahr vierstellig ein. Kultur ist Obst, Wein oder besser die Art: {{species}}.",
    },
    products: {
      title: "Mittel",
      text: "Art ist Pflanzenschutzmittel, Blattdünger oder Dünger. Einheit ist kg oder l; sie gilt auch für den maximalen Aufwand und den Anfangsbestand.",
    },
    waitingDays: {
      title: "Wartezeit",
      text: "Geben Sie 0 ein, wenn das Etikett keine Wartezeit vorsieht. Bei Pflanzenschutzmitteln bedeutet eine leere Zelle „unbekannt“, und die App warnt bei der Ernte. Füllen Sie „Wartezeit Wein“ nur aus, wenn für Reben eine andere gilt.",
    },
    optional: {
      title: "Freiwillige Spalten",
      text: "Parzellennr., Ausweisnr. und alle Spalten nach „Wartezeit (Tage)“ dürfen leer bleiben. Sie können eigene Spalten und Blätter ergänzen.",
    },
    removal: {
      title: "Zeile entfernen",
      text: "Was Sie hier löschen, wird beim nächsten Import deaktiviert. Frühere Einträge bleiben unverändert.",
    },
  },
  location: {
    sheet: "Blatt {{sheetName}}",
    row: "Blatt {{sheetName}}, Zeile {{rowNumber}}",
    column: "Spalte {{letter}}",
    value: "„{{value}}“",
  },
  errors: {
    missingSheet:
      "Dieses Blatt fehlt. Legen Sie es an oder korrigieren Sie den Namen. Die Datei enthält: {{sheetNames}}.",
    duplicateSheet:
      "Blatt {{sheetName}} steht für dieselben Daten. Benennen Sie eines um oder löschen Sie es.",
    missingColumn:
      "Die Spalte „{{header}}“ fehlt. Ergänzen Sie sie oder korrigieren Sie die Überschrift.",
    duplicateColumn:
      "Spalte {{letter}} steht für dieselben Daten. Benennen Sie eine um oder löschen Sie sie.",
    duplicateId: "Zeile {{rowNumber}} hat dieselbe ID. Geben Sie jeder Zeile eine eigene.",
    required: "Füllen Sie diese Zelle aus.",
    number: "Geben Sie eine Zahl von {{minimum}} bis {{maximum}} ein.",
    integer: "Geben Sie eine ganze Zahl von {{minimum}} bis {{maximum}} ein.",
    ambiguousNumber:
      "Das Zeichen in diesem Text kann Dezimalstellen oder Tausender trennen. Formatieren Sie die Zelle als Zahl und geben Sie den Wert neu ein.",
    unknownUnit: "Der Text nach der Zahl ist keine passende Einheit. Geben Sie nur die Zahl ein.",
    date: "Diese Zelle enthält ein Datum. Formatieren Sie sie als Text oder Zahl und geben Sie den Wert neu ein.",
    formulaError:
      "Die Formel ergibt einen Fehler. Korrigieren Sie sie oder geben Sie den Wert ein.",
    uncalculatedFormula:
      "Die Formel hat kein gespeichertes Ergebnis. Öffnen Sie die Datei im Tabellenprogramm und speichern Sie sie erneut.",
    tooManyDigits:
      "Diese Zahl hat ihre letzten Ziffern verloren. Formatieren Sie die Zelle als Text und geben Sie sie neu ein.",
    crop: "Geben Sie Obst, Wein oder eine Art wie Apfel ein.",
    kind: "Geben Sie Pflanzenschutzmittel, Blattdünger oder Dünger ein.",
    unit: "Geben Sie kg oder l ein.",
  },
  fileErrors: {
    empty: {
      title: "Die Datei ist leer",
      message:
        "Vielleicht wird sie noch vom PC übertragen. Warten Sie kurz oder speichern Sie sie erneut.",
    },
    damaged: {
      title: "Die Datei ist unvollständig oder beschädigt",
      message: "Öffnen Sie sie am PC, speichern Sie sie erneut und warten Sie die Übertragung ab.",
    },
    tooLarge: {
      title: "Die Datei ist zu groß",
      message:
        "Erlaubt sind 5 MB, entpackt 50 MB. Entfernen Sie Bilder und nicht benötigte Blätter.",
    },
    tooManyRows: {
      title: "Ein Blatt hat zu viele Zeilen",
      message: "Erlaubt sind 10.000 Zeilen. Behalten Sie nur, was Sie im Betrieb verwenden.",
    },
    passwordProtected: {
      title: "Die Datei ist mit einem Passwort geschützt",
      message: "Öffnen Sie sie am PC und speichern Sie sie ohne Passwort.",
    },
    legacyFormat: {
      title: "Die Datei hat ein altes Format",
      message:
        "Espalier liest keine .xls-Dateien. Wählen Sie am PC „Speichern unter“ und Excel-Arbeitsmappe (.xlsx).",
    },
    notAWorkbook: {
      title: "Die Datei ist keine Excel-Arbeitsmappe",
      message:
        "Wählen Sie im Tabellenprogramm „Speichern unter“ und Excel-Arbeitsmappe (.xlsx). Umbenennen genügt nicht.",
    },
  },
};
