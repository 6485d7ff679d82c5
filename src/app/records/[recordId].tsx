import { SavedRecordScreen } from "@/features/records";

export default SavedRecordScreen;
