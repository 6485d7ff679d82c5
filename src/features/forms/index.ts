export { ControlledNumberField, ControlledTextField } from "./controlled-fields";
export { createFieldSchemas, parseNumberInput } from "@/i18n/field-schemas";
export { FormScreen } from "./form-screen";
export { useStoreWrite } from "./use-store-write";
