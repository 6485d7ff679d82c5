import { PlotSeasonScreen } from "@/features/season-report";

export default PlotSeasonScreen;
