import type { workbook } from "@/i18n/locales/en/workbook";

import { splitNames } from "./names";
import {
  addPerHectareNames,
  AREA_UNITS,
  COUNT_UNITS,
  DAY_UNITS,
  DENSITY_UNITS,
  PERCENT_UNITS,
  STOCK_HEADER_UNITS,
  type UnitFactors,
} from "./unit-names";

export type FieldName = keyof typeof workbook.columns;

/** The standard names of columns are the `workbook` translations. */
export type ColumnDefinition = {
  readonly field: FieldName;
  readonly synonyms: readonly string[];
  /** True if the sheet may lack the column. */
  readonly isOptional?: boolean;
  /** Marks a number column, and lists the units that its header may name. */
  readonly headerUnits?: UnitFactors;
};

const ID_SYNONYMS = splitNames(
  "Code, No., Number",
  "Nr., Nummer, Kürzel, Kennung, Kodex",
  "Codice, Cod., Numero, Sigla",
);

export const PLOT_COLUMNS: readonly ColumnDefinition[] = [
  {
    field: "id",
    synonyms: [
      ...ID_SYNONYMS,
      ...splitNames("Plot ID, Plot code", "Anlagen-ID, Anlagennr.", "Codice appezzamento"),
    ],
  },
  {
    field: "name",
    synonyms: splitNames(
      "Plot, Plot name, Field, Field name, Block",
      "Bezeichnung, Anlage, Grundstück, Schlag, Flurname",
      "Denominazione, Appezzamento, Nome appezzamento",
    ),
  },
  {
    field: "crop",
    synonyms: splitNames("Crop type, Species", "Kulturart, Obstart", "Specie, Tipo di coltura"),
  },
  { field: "variety", synonyms: splitNames("Cultivar", "Rebsorte", "Vitigno") },
  {
    field: "areaHa",
    synonyms: splitNames(
      "Area, Size, ha, Hectares",
      "Fläche, Nettofläche, Größe, Hektar",
      "Superficie, Sup., Ettari",
    ),
    headerUnits: AREA_UNITS,
  },
  {
    field: "plantingYear",
    synonyms: splitNames(
      "Planted, Year planted, Year of planting",
      "Gepflanzt, Anlagejahr",
      "Anno impianto, Anno di impianto",
    ),
    headerUnits: [],
  },
  {
    field: "parcelNo",
    synonyms: splitNames(
      "Parcel, Parcel number",
      "Parzelle, Parzellennummer, Grundparzelle, Gp., Flurstück",
      "Particella, Particella fondiaria, Particella catastale, p.f., Mappale",
    ),
    isOptional: true,
  },
];

export const PRODUCT_COLUMNS: readonly ColumnDefinition[] = [
  {
    field: "id",
    synonyms: [
      ...ID_SYNONYMS,
      ...splitNames("Product ID, Product code", "Mittel-ID, Artikelnr.", "Codice prodotto"),
    ],
  },
  {
    field: "name",
    synonyms: splitNames(
      "Product, Product name, Trade name",
      "Bezeichnung, Mittel, Produkt, Produktname, Handelsname",
      "Denominazione, Prodotto, Nome prodotto, Nome commerciale",
    ),
  },
  {
    field: "kind",
    synonyms: splitNames(
      "Type, Product type, Category",
      "Typ, Kategorie, Produktart",
      "Tipologia, Categoria",
    ),
  },
  {
    field: "unit",
    synonyms: splitNames(
      "Units, Unit of measure",
      "Mengeneinheit, Maßeinheit, ME",
      "Unità di misura, U.M.",
    ),
  },
  {
    field: "waitingDays",
    synonyms: splitNames(
      "Waiting days, Waiting days (fruit), Waiting period, Pre-harvest interval, PHI",
      "Wartezeit, Wartezeit Obst, Wartetage, Wartefrist, Karenz, Karenzzeit",
      "Carenza, Carenza frutta, Tempo di carenza, Giorni di carenza, Intervallo di sicurezza",
    ),
    headerUnits: DAY_UNITS,
  },
  {
    field: "wineWaitingDays",
    synonyms: splitNames(
      "Waiting period (wine), Waiting days (vines), Waiting period on vines, PHI (wine)",
      "Wartezeit Wein, Wartezeit Weinbau, Wartezeit im Weinbau, Wartezeit Reben, Karenzzeit Wein",
      "Carenza vite, Carenza vino, Carenza uva, Tempo di carenza vite, Tempo di carenza su vite",
    ),
    isOptional: true,
    headerUnits: DAY_UNITS,
  },
  {
    field: "registrationNo",
    synonyms: splitNames(
      "Registration, Registration number, Reg. no., Authorisation no., Authorisation number",
      "Zulassung, Zulassungsnummer, Zul.-Nr., Reg.-Nr., Registrierungsnummer",
      "Registrazione, Numero registrazione, Numero di registrazione, Nr. registrazione, N. reg.",
    ),
    isOptional: true,
  },
  {
    field: "activeIngredient",
    synonyms: splitNames(
      "Active ingredients, Active substance",
      "Wirkstoffe",
      "Sostanze attive, Principio attivo",
    ),
    isOptional: true,
  },
  {
    field: "nPercent",
    synonyms: splitNames("N, Nitrogen, N content", "Stickstoff, N-Gehalt", "Azoto, Titolo N"),
    isOptional: true,
    headerUnits: PERCENT_UNITS,
  },
  {
    field: "copperPercent",
    synonyms: splitNames("Cu, Copper", "Kupfer, Reinkupfer, Kupfergehalt", "Rame, Rame metallo"),
    isOptional: true,
    headerUnits: PERCENT_UNITS,
  },
  {
    field: "densityKgPerL",
    synonyms: splitNames("Density", "Dichte", "Densità, Peso specifico"),
    isOptional: true,
    headerUnits: DENSITY_UNITS,
  },
  {
    field: "maxDosePerHa",
    synonyms: splitNames(
      "Max dose, Max dose/ha, Max dose per ha, Maximum dose",
      "Max. Aufwand, Max. Aufwandmenge, Max. Dosis, Max. Dosis pro ha, Höchstdosis",
      "Dose max., Dose max./ha, Dose massima, Dose massima per ha",
    ),
    isOptional: true,
    headerUnits: addPerHectareNames(STOCK_HEADER_UNITS),
  },
  {
    field: "maxApplicationCount",
    synonyms: splitNames(
      "Max applications, Maximum applications",
      "Max. Anwendungen, Max. Behandlungen",
      "Max. trattamenti, N. max. trattamenti, Max. applicazioni",
    ),
    isOptional: true,
    headerUnits: COUNT_UNITS,
  },
  {
    field: "openingStock",
    synonyms: splitNames(
      "Opening stock, Initial stock",
      "Anfangsbestand",
      "Giacenza iniziale, Scorta iniziale",
    ),
    isOptional: true,
    headerUnits: STOCK_HEADER_UNITS,
  },
];

export const OPERATOR_COLUMNS: readonly ColumnDefinition[] = [
  {
    field: "id",
    synonyms: [...ID_SYNONYMS, ...splitNames("Operator ID", "Anwender-ID", "Codice operatore")],
  },
  {
    field: "name",
    synonyms: splitNames(
      "Operator, Operator name, Full name",
      "Anwender, Vor- und Nachname",
      "Operatore, Nominativo, Nome e cognome, Cognome e nome",
    ),
  },
  {
    field: "certificateNo",
    synonyms: splitNames(
      "Certificate, Certificate number, Licence no., License no.",
      "Ausweis, Ausweisnummer, Befähigungsausweis, Sachkundenachweis, Sachkundenr.",
      "Patentino, Numero patentino, Nr. patentino, Abilitazione, N. certificato",
    ),
    isOptional: true,
  },
];
