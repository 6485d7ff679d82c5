import { useWatch } from "react-hook-form";

import type { CommonValues } from "./record-form-definition";

/** Returns all values of the enclosing record form. Each field has a default, so none is missing. */
export function useFormValues<Values extends CommonValues>(): Values {
  return useWatch<Values>() as Values;
}
