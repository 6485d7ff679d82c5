import { FindingsScreen } from "@/features/season-report";

export default FindingsScreen;
