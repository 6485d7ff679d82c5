import { LabelConflictScreen } from "@/features/sync";

export default LabelConflictScreen;
