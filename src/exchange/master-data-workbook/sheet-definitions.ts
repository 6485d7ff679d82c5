import type { MasterDataCollection } from "@/domain/master-data";

import {
  OPERATOR_COLUMNS,
  PLOT_COLUMNS,
  PRODUCT_COLUMNS,
  type ColumnDefinition,
} from "./column-definitions";
import { splitNames } from "./names";

/** The standard names of sheets are the `workbook` translations. */
type SheetDefinition = {
  readonly synonyms: readonly string[];
  /** In the order of the starter workbook. */
  readonly columns: readonly ColumnDefinition[];
};

export const SHEET_DEFINITIONS: Record<MasterDataCollection, SheetDefinition> = {
  plots: {
    synonyms: splitNames(
      "Plot, Fields, Blocks, Parcels",
      "Anlage, Grundstücke, Flächen, Schläge, Parzellen, Sortenquartiere",
      "Appezzamento, Campi, Terreni, Particelle, Impianti",
    ),
    columns: PLOT_COLUMNS,
  },
  products: {
    synonyms: splitNames(
      "Product, Product list",
      "Produkt, Produkte, Betriebsmittel, Mittelliste",
      "Prodotto, Mezzi tecnici",
    ),
    columns: PRODUCT_COLUMNS,
  },
  operators: {
    synonyms: splitNames(
      "Operator, Workers, Staff",
      "Mitarbeiter, Personen, Personal",
      "Operatore, Addetti, Personale",
    ),
    columns: OPERATOR_COLUMNS,
  },
};
