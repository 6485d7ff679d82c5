import type { application as english } from "../en/application";

export const application: typeof english = {
  plots: "Appezzamenti",
  choosePlots: "Scegli gli appezzamenti",
  products: "Prodotti",
  operator: "Operatore",
  addProduct: "Aggiungi prodotto",
  addNamedProduct: "Aggiungi {{name}}",
  removeProduct: "Togli {{name}}",
  dose: "Dose di {{name}}",
  doseUnit: "Dose come in etichetta",
  doseUnitOf: "Unità per {{name}}: {{unit}}",
  doseBasis: { ha: "{{unit}} per ettaro", hl: "{{unit}} per 100 litri d’acqua" },
  unitName: { kg: "Chilogrammi", g: "Grammi", l: "Litri", ml: "Millilitri" },
  doseAsOn: "Dose del {{date}}",
  useLastDose: "Usa {{dose}}, come il {{date}}",
  total: "Totale {{amount}} {{unit}}",
  repeat: "Ripeti",
  omittedItems: "Esclusi perché non attivi o non più ammessi qui",
  errors: {
    noPlots: "Scegli almeno un appezzamento",
    noProducts: "Aggiungi almeno un prodotto",
    noOperator: "Scegli un operatore",
    waterRequired: "Una dose per hl richiede il volume d’acqua",
    doseTooSmall: "La dose è troppo piccola. Controlla l’unità.",
  },
};
