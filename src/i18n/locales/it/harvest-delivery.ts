import type { harvestDelivery as english } from "../en/harvest-delivery";

export const harvestDelivery: typeof english = {
  plot: "Appezzamento",
  choosePlot: "Scegli l’appezzamento",
  noteNo: "N. bolla",
  noteNoValue: "N. {{noteNo}}",
  receiver: "Destinatario",
  quantity: "Quantità lorda",
  containers: "Cassoni",
  quality: "Classe di qualità",
  brix: "Grado zuccherino",
  remark: "Nota",
  insideWaitingPeriod: "Entro il tempo di carenza",
  warning: {
    title_one: "{{count}} giorno in anticipo",
    title_other: "{{count}} giorni in anticipo",
    message: "{{plot}} è ancora in carenza. La prima data di raccolta è il {{date}}.",
    lowerBoundMessage:
      "{{plot}} è in carenza fino al {{date}} o oltre, perché la carenza di un prodotto è sconosciuta.",
    unknownMessage:
      "{{plot}} è stato trattato con un prodotto senza giorni di carenza nelle anagrafiche. Controlla l’etichetta.",
    sprayed: "Trattato il {{date}}",
    sprayedAgainst: "Trattato il {{date}} contro {{target}}",
    waits_one: "carenza {{count}} giorno",
    waits_other: "carenza {{count}} giorni",
  },
  errors: { noPlot: "Scegli un appezzamento", duplicateNote: "Bolla già registrata" },
};
