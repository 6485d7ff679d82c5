import type { ReactElement } from "react";

import { RecordListScreen } from "@/features/records";
import { HarvestClearanceCard } from "@/features/season-report";

export default function HarvestTab(): ReactElement {
  return <RecordListScreen type="harvestDelivery" header={<HarvestClearanceCard />} />;
}
