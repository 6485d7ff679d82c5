export const recordList = {
  emptyTitle: "No entries for this season yet",
  emptyMessage: {
    spray:
      "Record each spray in the field. The totals and the earliest harvest date are worked out for you.",
    fertilization:
      "Record soil, foliar and fertigation applications. Nitrogen per hectare adds up for you.",
    harvestDelivery:
      "Record each delivery note. You are warned if a plot is still in its waiting period.",
    purchase:
      "Record the pesticides and foliar fertilizers that you buy, and see what is left in stock.",
  },
  add: {
    spray: "Add spray",
    fertilization: "Add fertilization",
    harvestDelivery: "Add delivery",
    purchase: "Add purchase",
  },
  search: {
    spray: "Search plot, product or pest",
    fertilization: "Search plot or product",
    harvestDelivery: "Search plot, receiver or number",
    purchase: "Search product, supplier or number",
  },
  deletion: {
    title: "Delete this entry?",
    message: "It is removed from your record book. This cannot be undone.",
    confirm: {
      spray: "Delete spray",
      fertilization: "Delete fertilization",
      harvestDelivery: "Delete delivery",
      purchase: "Delete purchase",
    },
    cancel: "Keep it",
  },
  deleted: "Entry deleted",
  draft: {
    title: "An entry is not saved yet",
    message: "The app was closed while you were filling it in.",
    action: "Continue entry",
  },
};
