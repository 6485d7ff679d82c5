import type { application as english } from "../en/application";

export const application: typeof english = {
  plots: "Anlagen",
  choosePlots: "Anlagen wählen",
  products: "Mittel",
  operator: "Anwender",
  addProduct: "Mittel hinzufügen",
  addNamedProduct: "{{name}} hinzufügen",
  removeProduct: "{{name}} entfernen",
  dose: "Dosis von {{name}}",
  doseUnit: "Dosis laut Etikett",
  doseUnitOf: "Einheit für {{name}}: {{unit}}",
  doseBasis: { ha: "{{unit}} je Hektar", hl: "{{unit}} je 100 Liter Wasser" },
  unitName: { kg: "Kilogramm", g: "Gramm", l: "Liter", ml: "Milliliter" },
  doseAsOn: "Dosis wie am {{date}}",
  useLastDose: "{{dose}} wie am {{date}}",
  total: "Gesamt {{amount}} {{unit}}",
  repeat: "Wiederholen",
  omittedItems: "Weggelassen, weil inaktiv oder hier nicht mehr zulässig",
  errors: {
    noPlots: "Wählen Sie mindestens eine Anlage",
    noProducts: "Fügen Sie mindestens ein Mittel hinzu",
    noOperator: "Wählen Sie einen Anwender",
    waterRequired: "Eine Dosis je hl braucht die Wassermenge",
    doseTooSmall: "Diese Dosis ist zu klein. Prüfen Sie die Einheit.",
  },
};
