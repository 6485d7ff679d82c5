export { ControlledNumberField, ControlledTextField } from "./controlled-fields";
export { FormScreen } from "./form-screen";
export { useStoreWrite } from "./use-store-write";
