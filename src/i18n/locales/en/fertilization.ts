export const fertilization = {
  method: "Application type",
  waitingDaysIgnored: "Waiting days count only for sprays. Record this as a spray.",
  nitrogen: "Nitrogen",
};
