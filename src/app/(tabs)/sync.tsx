import { SyncScreen } from "@/features/sync";

export default SyncScreen;
