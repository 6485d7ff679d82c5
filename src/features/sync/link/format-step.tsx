import type { ReactElement } from "react";

import { EXCHANGE_FORMATS, type ExchangeFormat } from "@/exchange/exchange-file";
import { useLocalization } from "@/i18n/use-localization";
import { SelectionRow } from "@/ui/selection-row";

import { ChoiceStep } from "./choice-step";
import type { LinkTask } from "./use-link-task";

type FormatStepProps = {
  readonly format: ExchangeFormat;
  readonly task: LinkTask;
  readonly onChange: (format: ExchangeFormat) => void;
  readonly onSubmit: () => void;
};

export function FormatStep({ format, task, onChange, onSubmit }: FormatStepProps): ReactElement {
  const { t } = useLocalization();
  return (
    <ChoiceStep
      title={t("onboarding.format.title")}
      message={t("onboarding.format.message")}
      submitLabel={t("common.continue")}
      task={task}
      onSubmit={onSubmit}
    >
      {EXCHANGE_FORMATS.map((option) => (
        <SelectionRow
          key={option}
          role="radio"
          title={t(`onboarding.format.${option}.title`)}
          subtitle={t(`onboarding.format.${option}.description`)}
          isSelected={option === format}
          onPress={() => onChange(option)}
        />
      ))}
    </ChoiceStep>
  );
}
