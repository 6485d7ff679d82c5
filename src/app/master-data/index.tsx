import { MasterDataScreen } from "@/features/master-data";

export default MasterDataScreen;
