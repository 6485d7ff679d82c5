import { RecordBookScreen } from "@/features/season-report";

export default RecordBookScreen;
