import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

import {
  formatErrorCell,
  formatErrorLocation,
  type ContentError,
} from "@/exchange/master-data-workbook/content-error";
import { useLocalization } from "@/i18n/use-localization";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";

import { ImportHeading } from "./import-heading";

export function ContentErrorList({
  errors,
}: {
  readonly errors: readonly ContentError[];
}): ReactElement {
  const { t } = useLocalization();
  return (
    <FlashList
      data={errors}
      ListHeaderComponent={
        <ImportHeading
          icon={AlertCircleIcon}
          tone="error"
          title={t("masterDataImport.errorCount", { count: errors.length })}
          message={`${t("masterDataImport.unchanged")} ${t("masterDataImport.correctErrors")}`}
        />
      }
      renderItem={({ item: error }) => (
        <ListRow title={formatErrorLocation(error, t)} subtitle={formatErrorCell(error, t)}>
          <Text color="error">{error.message}</Text>
        </ListRow>
      )}
    />
  );
}
