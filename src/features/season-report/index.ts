export { FindingsScreen } from "./book/findings-screen";
export { RecordBookScreen } from "./book/record-book-screen";
export { ClearanceScreen } from "./clearance/clearance-screen";
export { HarvestClearanceCard } from "./clearance/harvest-clearance-card";
export { PlotSeasonScreen } from "./plot/plot-season-screen";
export { ProductStockScreen } from "./stock/product-stock-screen";
export { StockCard } from "./stock/stock-card";
export { StockScreen } from "./stock/stock-screen";
