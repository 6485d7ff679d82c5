import type { ReactElement } from "react";

import { RecordListScreen } from "@/features/records";

export default function PurchasesTab(): ReactElement {
  return <RecordListScreen type="purchase" />;
}
