export const recordForm = {
  newTitle: {
    spray: "New spray",
    fertilization: "New fertilization",
    harvestDelivery: "New delivery",
    purchase: "New purchase",
  },
  editTitle: {
    spray: "Edit spray",
    fertilization: "Edit fertilization",
    harvestDelivery: "Edit delivery",
    purchase: "Edit purchase",
  },
  save: {
    spray: "Save spray",
    fertilization: "Save fertilization",
    harvestDelivery: "Save delivery",
    purchase: "Save purchase",
  },
  saved: {
    spray: "Spray saved",
    fertilization: "Fertilization saved",
    harvestDelivery: "Delivery saved",
    purchase: "Purchase saved",
  },
  savedInSeason: "It belongs to season {{season}}, which is now shown.",
  date: "Date",
  choose: "Choose",
  goBack: "Go back",
  saveAnyway: "Save anyway",
  moreCauses: "And {{count, number}} more",
  errors: { futureDate: "The date cannot be later than tomorrow" },
  draft: {
    title: "Your unfinished entry",
    message: "Check its date, then complete and save it. Close it to start a new one.",
  },
  snapshot: {
    title: "Master data has changed",
    message: "This entry keeps the earlier details of {{names}}.",
    action: "Use current details",
  },
  readOnly: {
    title: "Entered on the phone “{{deviceLabel}}”",
    message: "It can be changed or deleted only there.",
  },
  notFound: {
    title: "This entry no longer exists",
    message: "It has been deleted. Your other entries are safe.",
  },
};
