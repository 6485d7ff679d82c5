import type { ReactElement } from "react";

import { PageSection } from "@/ui/page-section";
import { Text } from "@/ui/text";

/** Explains the figures next to it. */
export function ReportNote({ text }: { readonly text: string }): ReactElement {
  return (
    <PageSection>
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </PageSection>
  );
}
