import type { ReactElement } from "react";
import { useFormContext, useFormState } from "react-hook-form";

import { DOSE_BASES, type EnteredDose } from "@/domain/record";
import type { PlotSnapshot } from "@/domain/snapshot";
import { findLastWaterVolume, listRecentTexts, type DoseSuggestion } from "@/domain/suggestions";
import { ControlledNumberField, ControlledTextField } from "@/features/forms";
import { Disclosure } from "@/ui/disclosure";
import { FieldRow } from "@/ui/field-row";

import { OperatorField } from "../application/operator-field";
import { PlotsField } from "../application/plots-field";
import { ProductLinesField } from "../application/product-lines-field";
import { DateField } from "../form/date-field";
import type { FormContext } from "../form/record-form-definition";
import { SuggestedTextField } from "../form/suggested-text-field";
import { GrowthStageField } from "./growth-stage-field";
import type { SprayValues } from "./spray-definition";
import { describeSprayLine } from "./spray-line-view";
import { adaptDoseSuggestion, suggestWater } from "./suggested-conditions";
import { TankFillsCard } from "./tank-fills-card";
import { TimeField } from "./time-field";
import { useSprayPreview } from "./use-spray-preview";

export function SprayFields({ context }: { readonly context: FormContext }): ReactElement {
  const { book, settings, today, localization } = context;
  const { t, formatArea } = localization;
  const { control, getValues, setValues } = useFormContext<SprayValues>();
  const { errors } = useFormState({ control });
  const preview = useSprayPreview(context);
  const hasDosePerHl = preview.lines.some((line) => line.values.basis === "hl");

  /** Vines and fruit trees take different volumes. */
  function suggestWaterVolume(plots: readonly PlotSnapshot[]): void {
    setValues(suggestWater(getValues(), findLastWaterVolume(book, plots), localization));
  }

  function adoptSuggestion(suggestion: DoseSuggestion): EnteredDose {
    const { dose, changes } = adaptDoseSuggestion(getValues(), suggestion, localization);
    setValues(changes);
    return dose;
  }

  return (
    <>
      <FieldRow widthRatio={1.8}>
        <DateField today={today} />
        <TimeField />
      </FieldRow>
      <PlotsField type="spray" book={book} onFirstSelection={suggestWaterVolume} />
      <ProductLinesField
        type="spray"
        context={context}
        preview={preview}
        doseBases={DOSE_BASES}
        describeLine={(line) => describeSprayLine(line, preview, context)}
        adoptSuggestion={adoptSuggestion}
      />
      {(hasDosePerHl || errors.concentrationFactor) && (
        <ControlledNumberField
          control={control}
          name="concentrationFactor"
          label={t("spray.concentration")}
          hint={t("spray.concentrationHint")}
          placeholder="1"
          suffix="×"
        />
      )}
      <SuggestedTextField
        name="target"
        label={t("spray.target")}
        suggestions={listRecentTexts(book, "spray", (spray) => spray.target)}
      />
      <FieldRow widthRatio={0.7}>
        <ControlledNumberField
          control={control}
          name="waterLPerHa"
          label={t("spray.water")}
          suffix="l/ha"
        />
        <OperatorField type="spray" operatorName={preview.snapshot.operators[0]?.name} />
      </FieldRow>
      {settings.tankVolumeL !== undefined && (
        <TankFillsCard preview={preview} tankVolumeL={settings.tankVolumeL} />
      )}
      <ControlledTextField
        control={control}
        name="weather"
        label={t("spray.weather")}
        labelDetail={t("common.optional")}
        placeholder={t("spray.weatherPlaceholder")}
      />
      <Disclosure
        label={t("common.moreDetails")}
        isInitiallyExpanded={getValues(["bbchStage", "treatedAreaPercent"]).some(Boolean)}
        mustExpand={Boolean(
          errors.bbchStage ?? errors.treatedAreaPercent ?? preview.conditions.treatedAreaPercent,
        )}
      >
        <GrowthStageField plots={preview.plots} />
        <ControlledNumberField
          control={control}
          name="treatedAreaPercent"
          label={t("spray.treatedShare")}
          labelDetail={
            preview.treatedAreaHa > 0 ? `${formatArea(preview.treatedAreaHa)} ha` : undefined
          }
          hint={t("spray.treatedShareHint")}
          placeholder="100"
          suffix="%"
        />
      </Disclosure>
    </>
  );
}
