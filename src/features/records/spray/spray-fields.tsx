import type { ReactElement } from "react";
import { useFormContext, useFormState } from "react-hook-form";

import { DOSE_BASES, type EnteredDose } from "@/domain/record";
import type { PlotSnapshot } from "@/domain/snapshot";
import { findLastWaterVolume, listRecentTexts } from "@/domain/suggestions";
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
import { TankFillsCard } from "./tank-fills-card";
import { TimeField } from "./time-field";
import { useSprayPreview } from "./use-spray-preview";

export function SprayFields({ context }: { readonly context: FormContext }): ReactElement {
  const { book, settings, today } = context;
  const { t, formatArea, formatNumberInput } = context.localization;
  const { control, getValues, setValue } = useFormContext<SprayValues>();
  const { errors, dirtyFields } = useFormState({ control });
  const preview = useSprayPreview(context);
  const hasDosePerHl = preview.lines.some((line) => line.values.basis === "hl");

  /** Vines and fruit trees take different volumes. A volume that the grower typed is kept. */
  function suggestWaterVolume(plots: readonly PlotSnapshot[]): void {
    if (!dirtyFields.waterLPerHa) {
      setValue("waterLPerHa", formatNumberInput(findLastWaterVolume(book, plots)));
    }
  }

  /** The first dose per hl sets the tank's concentration. Later ones must not change it. */
  function adoptConcentration(dose: EnteredDose): void {
    if (dose.basis === "hl" && !hasDosePerHl) {
      setValue("concentrationFactor", formatNumberInput(dose.concentrationFactor));
    }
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
        onDoseSuggested={adoptConcentration}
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
        hasError={errors.bbchStage !== undefined || errors.treatedAreaPercent !== undefined}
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
