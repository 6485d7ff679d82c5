export { generateFarm } from "./generate-farm";
export { createSampleFarm } from "./linden-farm";
export { createDeviceSeed, createSampleBook, type SampleFarm } from "./sample-farm";
