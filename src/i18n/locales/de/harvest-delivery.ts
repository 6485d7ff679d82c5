import type { harvestDelivery as english } from "../en/harvest-delivery";

export const harvestDelivery: typeof english = {
  plot: "Anlage",
  choosePlot: "Anlage wählen",
  noteNo: "Lieferschein-Nr.",
  noteNoValue: "Nr. {{noteNo}}",
  receiver: "Abnehmer",
  quantity: "Bruttomenge",
  containers: "Kisten",
  quality: "Qualitätsklasse",
  brix: "Zuckergrad",
  remark: "Notiz",
  insideWaitingPeriod: "Innerhalb der Wartezeit",
  warning: {
    title_one: "{{count}} Tag zu früh",
    title_other: "{{count}} Tage zu früh",
    message: "Für {{plot}} läuft noch die Wartezeit. Erst ab {{date}} darf geerntet werden.",
    lowerBoundMessage:
      "Für {{plot}} läuft die Wartezeit bis {{date}} oder länger, weil die Wartezeit eines Mittels unbekannt ist.",
    unknownMessage:
      "{{plot}} wurde mit einem Mittel gespritzt, für das in den Stammdaten keine Wartezeit steht. Prüfen Sie das Etikett.",
    sprayed: "Gespritzt am {{date}}",
    sprayedAgainst: "Gespritzt am {{date}} gegen {{target}}",
    waits_one: "{{count}} Tag Wartezeit",
    waits_other: "{{count}} Tage Wartezeit",
  },
  errors: { noPlot: "Wählen Sie eine Anlage", duplicateNote: "Lieferschein bereits erfasst" },
};
