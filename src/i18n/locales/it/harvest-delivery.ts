import type { harvestDelivery as english } from "../en/harvest-delivery";

export const harvestDelivery: typeof english = {};
