export { formatPlotSummary } from "./application/application-texts";
export { RecordListScreen } from "./list/record-list-screen";
export { RecordRow } from "./list/record-row";
export { NewRecordScreen } from "./new-record-screen";
export { SavedRecordScreen } from "./saved-record-screen";
export { LastSprayCard } from "./spray/last-spray-card";
