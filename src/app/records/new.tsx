import { NewRecordScreen } from "@/features/records";

export default NewRecordScreen;
