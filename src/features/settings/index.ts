export { FarmDetailsScreen } from "./farm-details-screen";
export { SettingsScreen } from "./settings-screen";
export { TankVolumeScreen } from "./tank-volume-screen";
