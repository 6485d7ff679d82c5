import type { ReactElement } from "react";

import { RecordListScreen } from "@/features/records";

export default function FertilizingTab(): ReactElement {
  return <RecordListScreen type="fertilization" />;
}
