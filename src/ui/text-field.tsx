import type { ReactElement } from "react";

import { Field, type FieldProps } from "./field";
import { TextInput, type TextInputProps } from "./text-input";

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, "isInvalid"> & { readonly label: string };

export function TextField({
  label,
  labelDetail,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} labelDetail={labelDetail} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        isInvalid={errorMessage !== undefined}
        {...inputProps}
      />
    </Field>
  );
}
