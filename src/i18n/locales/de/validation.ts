import type { validation as english } from "../en/validation";

export const validation: typeof english = {
  required: "Bitte ausfüllen",
  textTooLong: "Höchstens {{maximum, number}} Zeichen",
  notANumber: "Geben Sie eine Zahl ein, z. B. {{example}}",
  ambiguousNumber:
    "„{{input}}“ kann {{wholeReading}} oder {{decimalReading}} bedeuten. Geben Sie eines davon ein.",
  notAnInteger: "Geben Sie eine ganze Zahl ein",
  greaterThan: "Muss größer als {{limit}} sein",
  atLeast: "Mindestens {{limit}}",
  atMost: "Höchstens {{limit}}",
};
