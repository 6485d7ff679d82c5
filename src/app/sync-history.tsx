import { SyncHistoryScreen } from "@/features/sync";

export default SyncHistoryScreen;
