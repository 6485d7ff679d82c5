import type { recordList as english } from "../en/record-list";

export const recordList: typeof english = {
  emptyTitle: "Noch keine Einträge in dieser Saison",
  emptyMessage: {
    spray:
      "Erfassen Sie jede Spritzung im Feld. Mengen und frühester Erntetermin werden berechnet.",
    fertilization:
      "Erfassen Sie Boden- und Blattdüngung sowie Fertigation. Der Stickstoff je Hektar wird summiert.",
    harvestDelivery:
      "Erfassen Sie jeden Lieferschein. Läuft noch eine Wartezeit, werden Sie gewarnt.",
    purchase:
      "Erfassen Sie gekaufte Pflanzenschutzmittel und Blattdünger und behalten Sie das Lager im Blick.",
  },
  add: {
    spray: "Spritzung erfassen",
    fertilization: "Düngung erfassen",
    harvestDelivery: "Lieferung erfassen",
    purchase: "Einkauf erfassen",
  },
  search: {
    spray: "Anlage, Mittel, Schaderreger",
    fertilization: "Anlage oder Mittel",
    harvestDelivery: "Anlage, Abnehmer, Nummer",
    purchase: "Mittel, Lieferant, Nummer",
  },
  deletion: {
    title: "Eintrag löschen?",
    message: "Er wird aus Ihrem Betriebsheft entfernt. Das lässt sich nicht rückgängig machen.",
    confirm: {
      spray: "Spritzung löschen",
      fertilization: "Düngung löschen",
      harvestDelivery: "Lieferung löschen",
      purchase: "Einkauf löschen",
    },
    cancel: "Behalten",
  },
  deleted: "Eintrag gelöscht",
  draft: {
    title: "Ein Eintrag ist noch nicht gespeichert",
    message: "Die App wurde während der Eingabe geschlossen.",
    action: "Eingabe fortsetzen",
  },
};
