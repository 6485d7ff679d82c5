import { TankVolumeScreen } from "@/features/settings";

export default TankVolumeScreen;
