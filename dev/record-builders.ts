import { calculateTotalAmount, calculateTreatedAreaHa, sumAreaHa } from "@/domain/amounts";
import { getSeason, type LocalDate } from "@/domain/local-date";
import type { Operator, Plot, Product } from "@/domain/master-data";
import type {
  ApplicationRecord,
  EnteredDose,
  FarmRecord,
  FertilizationRecord,
  HarvestDelivery,
  Purchase,
  SprayRecord,
} from "@/domain/record";
import { snapshotSchema } from "@/domain/snapshot";

type CommonFields = Pick<
  FarmRecord,
  "id" | "revision" | "season" | "createdAt" | "updatedAt" | "deviceLabel"
>;
type ApplicationFields = Pick<ApplicationRecord, "plotIds" | "lines" | "operatorId" | "snapshot">;
type FieldOverrides<Built extends FarmRecord> = Partial<Omit<Built, "type" | "lines">> & {
  readonly date: LocalDate;
};

export type LineOptions = {
  readonly product: Product;
  readonly dosePerHa: number;
  readonly enteredDose?: EnteredDose;
};

type ApplicationOptions = {
  readonly plots: readonly Plot[];
  readonly lines: readonly LineOptions[];
  readonly operator: Operator;
};

let builtRecordCount = 0;

export function buildSpray({
  plots,
  lines,
  operator,
  ...fields
}: ApplicationOptions & FieldOverrides<SprayRecord>): SprayRecord {
  return {
    type: "spray",
    time: "07:00",
    target: "",
    ...buildCommonFields(fields.date),
    ...buildApplicationFields({ plots, lines, operator }, fields.treatedAreaPercent),
    ...fields,
  };
}

export function buildFertilization({
  plots,
  lines,
  operator,
  ...fields
}: ApplicationOptions & FieldOverrides<FertilizationRecord>): FertilizationRecord {
  return {
    type: "fertilization",
    method: "soil",
    ...buildCommonFields(fields.date),
    ...buildApplicationFields({ plots, lines, operator }),
    ...fields,
  };
}

export function buildHarvestDelivery({
  plot,
  ...fields
}: { readonly plot: Plot } & Pick<HarvestDelivery, "noteNo" | "receiver" | "quantityKg"> &
  FieldOverrides<HarvestDelivery>): HarvestDelivery {
  return {
    type: "harvestDelivery",
    ...buildCommonFields(fields.date),
    plotId: plot.id,
    snapshot: snapshotSchema.parse({ plots: [plot], products: [], operators: [] }),
    ...fields,
  };
}

export function buildPurchase({
  product,
  ...fields
}: { readonly product: Product; readonly quantity: number } & FieldOverrides<Purchase>): Purchase {
  return {
    type: "purchase",
    ...buildCommonFields(fields.date),
    productId: product.id,
    unit: product.unit,
    supplier: "",
    documentNo: "",
    snapshot: snapshotSchema.parse({ plots: [], products: [product], operators: [] }),
    ...fields,
  };
}

function buildCommonFields(date: LocalDate): CommonFields {
  builtRecordCount += 1;
  // The added milliseconds order the records of one day by the order in which they were built.
  const creationTime = new Date(Date.parse(`${date}T00:00:00Z`) + builtRecordCount);
  return {
    id: `00000000-0000-4000-9000-${String(builtRecordCount).padStart(12, "0")}`,
    revision: creationTime.getTime(),
    season: getSeason(date),
    createdAt: creationTime.toISOString(),
    updatedAt: creationTime.toISOString(),
    deviceLabel: "Orchard",
  };
}

function buildApplicationFields(
  { plots, lines, operator }: ApplicationOptions,
  treatedAreaPercent = 100,
): ApplicationFields {
  const treatedAreaHa = calculateTreatedAreaHa(sumAreaHa(plots), treatedAreaPercent);
  return {
    plotIds: plots.map((plot) => plot.id),
    lines: lines.map(({ product, ...dose }) => ({
      productId: product.id,
      ...dose,
      totalAmount: calculateTotalAmount(dose.dosePerHa, treatedAreaHa),
    })),
    operatorId: operator.id,
    snapshot: snapshotSchema.parse({
      plots,
      products: lines.map((line) => line.product),
      operators: [operator],
    }),
  };
}
