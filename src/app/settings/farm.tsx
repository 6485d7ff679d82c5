import { FarmDetailsScreen } from "@/features/settings";

export default FarmDetailsScreen;
