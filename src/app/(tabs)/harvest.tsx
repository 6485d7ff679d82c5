import type { ReactElement } from "react";

import { RecordListScreen } from "@/features/records";

export default function HarvestTab(): ReactElement {
  return <RecordListScreen type="harvestDelivery" />;
}
