import { ClearanceScreen } from "@/features/season-report";

export default ClearanceScreen;
