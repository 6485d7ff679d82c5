export { EditItemScreen } from "./form/edit-item-screen";
export { NewItemScreen } from "./form/new-item-screen";
export { ImportScreen } from "./import/import-screen";
export { MasterDataScreen } from "./list/master-data-screen";
export { SetupChecklist } from "./setup-checklist";
