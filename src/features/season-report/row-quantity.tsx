import type { ReactElement } from "react";

import type { ColorName } from "@/theme/tokens";
import { Text } from "@/ui/text";

type RowQuantityProps = {
  readonly value: string;
  readonly caption?: string;
  readonly color?: ColorName;
};

/** The trailing figure of a list row. */
export function RowQuantity({ value, caption, color }: RowQuantityProps): ReactElement {
  return (
    <>
      <Text variant="bodyLarge" weight="medium" color={color}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      ) : null}
    </>
  );
}
