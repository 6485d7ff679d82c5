import { DeviceLabelScreen } from "@/features/sync";

export default DeviceLabelScreen;
