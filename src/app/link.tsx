import { LinkScreen } from "@/features/sync";

export default LinkScreen;
