import type { LocalDate } from "../local-date";
import type { ApplicationRecord, HarvestDelivery, SprayRecord } from "../record";
import type { ResolvedLine, ResolvedProduct } from "../record-references";
import type { PlotSnapshot } from "../snapshot";
import type { StockBalance } from "./stock";

/** The master data fields that a spray's entry in the record book needs. */
export type RequiredField =
  | "waitingDays"
  | "registrationNo"
  | "eppoCode"
  | "parcelNo"
  | "certificateNo";

export type MissingFieldFinding = {
  readonly kind: RequiredField;
  /** The plot, product or operator that lacks the field. */
  readonly item: { readonly id: string; readonly name: string };
  readonly sprayCount: number;
};

export type AuditFinding =
  | MissingFieldFinding
  | {
      readonly kind: "earlyDelivery";
      readonly plot: PlotSnapshot;
      readonly delivery: HarvestDelivery;
      readonly product: ResolvedProduct;
      readonly earliestHarvestDate: LocalDate;
    }
  | { readonly kind: "excessDose"; readonly spray: SprayRecord; readonly line: ResolvedLine }
  | {
      readonly kind: "excessApplications";
      readonly plot: PlotSnapshot;
      readonly product: ResolvedProduct;
      readonly records: readonly SprayRecord[];
    }
  | {
      readonly kind: "missingTarget";
      readonly spray: SprayRecord;
      readonly product: ResolvedProduct;
    }
  | { readonly kind: "excessCopper"; readonly plot: PlotSnapshot; readonly totalKgPerHa: number }
  | { readonly kind: "stockShortfall"; readonly balance: StockBalance }
  | {
      readonly kind: "duplicateDelivery";
      readonly records: readonly [HarvestDelivery, ...HarvestDelivery[]];
    }
  | {
      readonly kind: "duplicateApplication";
      /** One of the plots and one of the products that `records` share. */
      readonly plot: PlotSnapshot;
      readonly product: ResolvedProduct;
      readonly records: readonly ApplicationRecord[];
    };

export type AuditFindingKind = AuditFinding["kind"];
