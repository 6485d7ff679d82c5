import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import type { ReactElement, ReactNode } from "react";

import {
  formatErrorCell,
  formatErrorLocation,
  type ContentError,
} from "@/exchange/master-data-workbook/content-error";
import { useLocalization } from "@/i18n/use-localization";
import { spacing } from "@/theme/tokens";
import { List } from "@/ui/list";
import { ListRow } from "@/ui/list-row";
import { PageSection } from "@/ui/page-section";
import { Text } from "@/ui/text";

import { ImportHeading } from "./import-heading";

type ContentErrorListProps = {
  readonly errors: readonly ContentError[];
  readonly footer: ReactNode;
};

export function ContentErrorList({ errors, footer }: ContentErrorListProps): ReactElement {
  const { t } = useLocalization();
  return (
    <List
      data={errors}
      ListHeaderComponent={
        <ImportHeading
          icon={AlertCircleIcon}
          tone="error"
          title={t("masterDataImport.errorCount", { count: errors.length })}
          message={`${t("masterDataImport.unchanged")} ${t("masterDataImport.correctErrors")}`}
        />
      }
      ListFooterComponent={<PageSection>{footer}</PageSection>}
      bottomPadding={spacing.lg}
      renderItem={({ item: error }) => (
        <ListRow title={formatErrorLocation(error, t)} subtitle={formatErrorCell(error, t)}>
          <Text color="error">{error.message}</Text>
        </ListRow>
      )}
    />
  );
}
