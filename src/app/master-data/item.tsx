import { EditItemScreen } from "@/features/master-data";

export default EditItemScreen;
