import { NewItemScreen } from "@/features/master-data";

export default NewItemScreen;
