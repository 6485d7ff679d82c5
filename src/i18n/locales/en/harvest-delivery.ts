export const harvestDelivery = {
  plot: "Plot",
  choosePlot: "Choose the plot",
  noteNo: "Delivery note no.",
  noteNoValue: "No. {{noteNo}}",
  receiver: "Receiver",
  quantity: "Gross quantity",
  containers: "Containers",
  quality: "Quality class",
  brix: "Sugar reading",
  remark: "Note",
  insideWaitingPeriod: "Inside a waiting period",
  warning: {
    title_one: "{{count}} day too early",
    title_other: "{{count}} days too early",
    message: "{{plot}} is still in its waiting period. The earliest harvest date is {{date}}.",
    lowerBoundMessage:
      "{{plot}} is in its waiting period until {{date}} or later, because the waiting days of a product are unknown.",
    unknownMessage:
      "{{plot}} was sprayed with a product that has no waiting days in your master data. Check its label.",
    sprayed: "Sprayed {{date}}",
    sprayedAgainst: "Sprayed {{date}} against {{target}}",
    waits_one: "waits {{count}} day",
    waits_other: "waits {{count}} days",
  },
  errors: { noPlot: "Choose a plot", duplicateNote: "Delivery note already recorded" },
};
