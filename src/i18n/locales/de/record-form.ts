import type { recordForm as english } from "../en/record-form";

export const recordForm: typeof english = {
  newTitle: {
    spray: "Neue Spritzung",
    fertilization: "Neue Düngung",
    harvestDelivery: "Neue Lieferung",
    purchase: "Neuer Einkauf",
  },
  editTitle: {
    spray: "Spritzung ändern",
    fertilization: "Düngung ändern",
    harvestDelivery: "Lieferung ändern",
    purchase: "Einkauf ändern",
  },
  save: {
    spray: "Spritzung speichern",
    fertilization: "Düngung speichern",
    harvestDelivery: "Lieferung speichern",
    purchase: "Einkauf speichern",
  },
  saved: {
    spray: "Spritzung gespeichert",
    fertilization: "Düngung gespeichert",
    harvestDelivery: "Lieferung gespeichert",
    purchase: "Einkauf gespeichert",
  },
  savedInSeason: "Der Eintrag gehört zur Saison {{season}}, die jetzt angezeigt wird.",
  date: "Datum",
  choose: "Wählen",
  goBack: "Zurück",
  saveAnyway: "Trotzdem speichern",
  moreCauses: "Und {{count, number}} weitere",
  errors: { futureDate: "Das Datum darf höchstens morgen sein" },
  draft: {
    title: "Ihr angefangener Eintrag",
    message:
      "Prüfen Sie das Datum, ergänzen und speichern Sie ihn. Schließen Sie ihn, um neu zu beginnen.",
  },
  snapshot: {
    title: "Stammdaten wurden geändert",
    message: "Dieser Eintrag behält die früheren Angaben zu {{names}}.",
    action: "Aktuelle Angaben verwenden",
  },
  readOnly: {
    title: "Erfasst am Handy „{{deviceLabel}}“",
    message: "Der Eintrag lässt sich nur dort ändern oder löschen.",
  },
  notFound: {
    title: "Diesen Eintrag gibt es nicht mehr",
    message: "Er wurde gelöscht. Ihre übrigen Einträge sind sicher.",
  },
};
