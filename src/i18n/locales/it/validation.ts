import type { validation as english } from "../en/validation";

export const validation: typeof english = {
  required: "Compila questo campo",
  textTooLong: "Al massimo {{maximum, number}} caratteri",
  notANumber: "Inserisci un numero, ad esempio {{example}}",
  ambiguousNumber:
    "«{{input}}» può significare {{wholeReading}} o {{decimalReading}}. Scrivi uno dei due.",
  notAnInteger: "Inserisci un numero intero",
  greaterThan: "Deve essere maggiore di {{limit}}",
  atLeast: "Almeno {{limit}}",
  atMost: "Al massimo {{limit}}",
};
