import { ProductStockScreen } from "@/features/season-report";

export default ProductStockScreen;
