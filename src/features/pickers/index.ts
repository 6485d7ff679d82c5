export { OperatorPicker } from "./operator-picker";
export { PlotPicker } from "./plot-picker";
export { ProductPicker } from "./product-picker";
