import type { ReactElement } from "react";

import { RecordListScreen } from "@/features/records";
import { StockCard } from "@/features/season-report";

export default function PurchasesTab(): ReactElement {
  return <RecordListScreen type="purchase" header={<StockCard />} />;
}
