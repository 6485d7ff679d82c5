import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import type { Operator } from "@/domain/master-data";
import { ControlledTextField } from "@/features/forms";
import { createFieldSchemas } from "@/i18n/field-schemas";
import { useLocalization } from "@/i18n/use-localization";

import { ItemForm, type CollectionFormProps } from "./item-form";

export function OperatorForm({ item, focusedField }: CollectionFormProps<Operator>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const fields = createFieldSchemas(localization);
  const form = useForm({
    defaultValues: { id: item.id, name: item.name ?? "", certificateNo: item.certificateNo ?? "" },
    resolver: zodResolver(
      z.object({ id: z.string(), name: fields.requiredText, certificateNo: fields.optionalText }),
    ),
  });
  return (
    <ItemForm collection="operators" item={item} form={form}>
      <ControlledTextField
        control={form.control}
        name="name"
        label={t("masterData.fields.name")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <ControlledTextField
        control={form.control}
        name="certificateNo"
        label={t("masterData.fields.certificateNo")}
        labelDetail={t("common.optional")}
        hint={t("masterData.hints.certificateNo")}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={focusedField === "certificateNo"}
      />
    </ItemForm>
  );
}
