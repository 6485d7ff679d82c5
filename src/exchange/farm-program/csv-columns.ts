// Other programs import these columns by name. docs/farm-program.md describes each one.

import { getTreatedAreaPercent } from "@/domain/amounts";
import type { FarmRecord } from "@/domain/record";
import type { ResolvedProduct } from "@/domain/record-references";
import type { PlotSnapshot } from "@/domain/snapshot";
import { getPlotSpecies } from "@/domain/species";
import type { WaitingPeriod } from "@/domain/waiting-period";

import type { ApplicationRow, FertilizationRow, SprayRow } from "../season-rows/application-rows";
import type { DeliveryRow } from "../season-rows/delivery-rows";
import type { PurchaseRow } from "../season-rows/purchase-rows";

/** Maps each header, in column order, to the accessor of its value. */
export type CsvColumns<Row> = Readonly<Record<string, (row: Row) => string | number | undefined>>;

const RECORD_COLUMNS: CsvColumns<{ readonly record: FarmRecord }> = {
  record_id: ({ record }) => record.id,
  updated_at: ({ record }) => record.updatedAt,
  device_label: ({ record }) => record.deviceLabel,
  date: ({ record }) => record.date,
};

const PLOT_COLUMNS: CsvColumns<{ readonly plot: PlotSnapshot }> = {
  plot_id: ({ plot }) => plot.id,
  plot_name: ({ plot }) => plot.name,
  parcel_no: ({ plot }) => plot.parcelNo,
  crop: ({ plot }) => plot.crop,
  eppo_code: ({ plot }) => getPlotSpecies(plot),
  variety: ({ plot }) => plot.variety,
  plot_area_ha: ({ plot }) => plot.areaHa,
};

const APPLICATION_COLUMNS: CsvColumns<ApplicationRow> = {
  ...PLOT_COLUMNS,
  treated_area_ha: (row) => row.treatedAreaHa,
  ...createProductColumns(({ line }: ApplicationRow) => line.product),
  dose_per_ha: ({ line }) => line.dosePerHa,
  amount: (row) => row.amount,
  unit: ({ line }) => line.product.unit,
  entered_dose: ({ line }) => line.enteredDose?.value,
  entered_dose_unit: ({ line: { enteredDose } }) =>
    enteredDose && `${enteredDose.unit}/${enteredDose.basis}`,
  concentration_factor: ({ line }) => line.enteredDose?.concentrationFactor,
  operator_id: ({ operator }) => operator.id,
  operator_name: ({ operator }) => operator.name,
  operator_certificate_no: ({ operator }) => operator.certificateNo,
};

export const SPRAY_COLUMNS: CsvColumns<SprayRow> = {
  ...RECORD_COLUMNS,
  start_time: ({ record }) => record.time,
  type_of_use: () => "surface",
  ...APPLICATION_COLUMNS,
  treated_area_percent: ({ record }) => getTreatedAreaPercent(record),
  bbch_stage: ({ record }) => record.bbchStage,
  water_l_per_ha: ({ record }) => record.waterLPerHa,
  target: ({ record }) => record.target,
  weather: ({ record }) => record.weather,
  waiting_days: ({ waitingDays }) => (waitingDays === "none" ? undefined : waitingDays),
  earliest_harvest_date: ({ period }) =>
    isPeriodUnknown(period) ? "unknown" : period.longest?.earliestHarvestDate,
  earliest_harvest_lower_bound: ({ period }) =>
    isPeriodUnknown(period) ? period.longest?.earliestHarvestDate : undefined,
};

export const FERTILIZATION_COLUMNS: CsvColumns<FertilizationRow> = {
  ...RECORD_COLUMNS,
  method: ({ record }) => record.method,
  ...APPLICATION_COLUMNS,
  n_percent: ({ line }) => line.product.nPercent,
  n_kg_per_ha: (row) => row.nitrogenKgPerHa,
};

export const DELIVERY_COLUMNS: CsvColumns<DeliveryRow> = {
  ...RECORD_COLUMNS,
  ...PLOT_COLUMNS,
  delivery_note_no: ({ record }) => record.noteNo,
  receiver: ({ record }) => record.receiver,
  quantity_kg: ({ record }) => record.quantityKg,
  container_count: ({ record }) => record.containers,
  quality: ({ record }) => record.quality,
  brix: ({ record }) => record.brix,
  remark: ({ record }) => record.remark,
  waiting_status: ({ restriction }) => restriction?.status ?? "clear",
  waiting_spray_id: ({ restriction }) => restriction?.spray.id,
};

export const PURCHASE_COLUMNS: CsvColumns<PurchaseRow> = {
  ...RECORD_COLUMNS,
  ...createProductColumns((row: PurchaseRow) => row.product),
  quantity: ({ record }) => record.quantity,
  unit: ({ record }) => record.unit,
  supplier: ({ record }) => record.supplier,
  document_no: ({ record }) => record.documentNo,
  batch_no: ({ record }) => record.batchNo,
};

function createProductColumns<Row>(getProduct: (row: Row) => ResolvedProduct): CsvColumns<Row> {
  return {
    product_id: (row) => getProduct(row).id,
    product_name: (row) => getProduct(row).name,
    product_kind: (row) => getProduct(row).kind,
    registration_no: (row) => getProduct(row).registrationNo,
    active_ingredient: (row) => getProduct(row).activeIngredient,
  };
}

function isPeriodUnknown(period: WaitingPeriod): boolean {
  return period.unknownProducts.length > 0;
}
