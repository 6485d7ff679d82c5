import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { FarmRecord } from "@/domain/record";
import { Notice } from "@/ui/notice";
import { PageSection } from "@/ui/page-section";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { ScrollContent } from "@/ui/scroll-content";
import { Text } from "@/ui/text";

import { RepeatButton } from "./application/repeat-controls";
import type { RecordDetail } from "./record-presenter";
import { getPresenter } from "./record-presenters";
import { usePresentationContext } from "./use-presentation-context";

/** A record of another device. Only that device can change it. */
export function ReadOnlyRecordScreen({ record }: { readonly record: FarmRecord }): ReactElement {
  const context = usePresentationContext();
  const { t, formatDate } = context.localization;
  const details: RecordDetail[] = [
    [t("recordForm.date"), formatDate(record.date, "dayMonthYear")],
    ...getPresenter(record.type).listDetails(record, context),
  ];
  return (
    <Screen>
      <ScreenHeader
        title={t(`terms.recordType.${record.type}`)}
        actions={"lines" in record && <RepeatButton record={record} />}
      />
      <ScrollContent>
        <PageSection>
          <Notice
            icon={SmartPhone01Icon}
            title={t("recordForm.readOnly.title", { deviceLabel: record.deviceLabel })}
            message={t("recordForm.readOnly.message")}
          />
          {details
            .filter(([, value]) => value)
            .map(([label, value], index) => (
              <View key={index} accessible>
                <Text color="textSecondary">{label}</Text>
                <Text variant="bodyLarge" selectable>
                  {value}
                </Text>
              </View>
            ))}
        </PageSection>
      </ScrollContent>
    </Screen>
  );
}
