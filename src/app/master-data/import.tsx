import { ImportScreen } from "@/features/master-data";

export default ImportScreen;
