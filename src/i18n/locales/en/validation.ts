export const validation = {
  required: "Fill in this field",
  textTooLong: "Use at most {{maximum, number}} characters",
  notANumber: "Enter a number, such as {{example}}",
  ambiguousNumber:
    "“{{input}}” could mean {{wholeReading}} or {{decimalReading}}. Type one of these.",
  notAnInteger: "Enter a whole number",
  greaterThan: "Must be greater than {{limit}}",
  atLeast: "Must be at least {{limit}}",
  atMost: "Must be at most {{limit}}",
};
