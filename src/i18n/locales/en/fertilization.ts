export const fertilization = {
  method: "Application type",
  nitrogen: "Nitrogen",
};
