import { StockScreen } from "@/features/season-report";

export default StockScreen;
