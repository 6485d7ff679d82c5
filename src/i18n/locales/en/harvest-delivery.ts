export const harvestDelivery = {};
