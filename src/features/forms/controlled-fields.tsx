import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "@/ui/text-field";

type ControlledFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "errorMessage"
> & {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPathByValue<Values, string>;
};

export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function ControlledNumberField<Values extends FieldValues, Output>({
  isInteger = false,
  ...fieldProps
}: ControlledFieldProps<Values, Output> & { readonly isInteger?: boolean }): ReactElement {
  return (
    <ControlledTextField
      inputMode={isInteger ? "numeric" : "decimal"}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
