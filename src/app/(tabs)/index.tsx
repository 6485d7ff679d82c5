import type { ReactElement } from "react";

import { LastSprayCard, RecordListScreen } from "@/features/records";

export default function SpraysTab(): ReactElement {
  return <RecordListScreen type="spray" header={<LastSprayCard />} />;
}
