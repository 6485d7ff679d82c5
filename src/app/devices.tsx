import { DevicesScreen } from "@/features/sync";

export default DevicesScreen;
