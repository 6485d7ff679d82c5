import type { ReactElement } from "react";

import type { Tone } from "@/theme/tokens";
import type { IconSource } from "@/ui/icon";
import { IconTile } from "@/ui/icon-tile";
import { PageHeading } from "@/ui/page-heading";
import { PageSection } from "@/ui/page-section";

type ImportHeadingProps = {
  readonly icon: IconSource;
  readonly tone: Tone;
  readonly title: string;
  readonly message: string;
};

/** Introduces an import state that continues with a list. */
export function ImportHeading({ icon, tone, title, message }: ImportHeadingProps): ReactElement {
  return (
    <PageSection>
      <IconTile icon={icon} tone={tone} />
      <PageHeading title={title} message={message} />
    </PageSection>
  );
}
