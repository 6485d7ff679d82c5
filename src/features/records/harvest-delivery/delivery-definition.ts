import { z } from "zod";

import { findDuplicateDelivery } from "@/domain/delivery-note";
import { getSeason, toLocalDate } from "@/domain/local-date";
import type { HarvestDelivery } from "@/domain/record";
import { createSnapshot, EMPTY_SNAPSHOT } from "@/domain/snapshot";
import { suggestNextNoteNo } from "@/domain/suggestions";
import { createFieldSchemas } from "@/i18n/field-schemas";

import {
  createCommonShape,
  type CommonValues,
  type RecordFormDefinition,
} from "../form/record-form-definition";
import { findDeliveryWarning } from "./delivery-warning";

const MAX_QUANTITY_KG = 10_000_000;
const MAX_CONTAINER_COUNT = 100_000;
const MAX_BRIX = 100;

export type DeliveryValues = CommonValues &
  Record<
    "plotId" | "noteNo" | "receiver" | "quantityKg" | "containers" | "quality" | "brix" | "remark",
    string
  >;

export const deliveryDefinition: RecordFormDefinition<DeliveryValues, HarvestDelivery> = {
  type: "harvestDelivery",

  createNewValues: ({ book }, now) => {
    const date = toLocalDate(now);
    const { plotId = "", receiver = "" } =
      book.listRecords("harvestDelivery", getSeason(date))[0] ?? {};
    return {
      date,
      retainedSnapshot: EMPTY_SNAPSHOT,
      plotId: book.masterData.plots.get(plotId)?.active ? plotId : "",
      noteNo: suggestNextNoteNo(book, receiver, date),
      receiver,
      quantityKg: "",
      containers: "",
      quality: "",
      brix: "",
      remark: "",
    };
  },

  createEditValues: (record, { localization: { formatNumberInput } }) => ({
    date: record.date,
    retainedSnapshot: record.snapshot,
    plotId: record.plotId,
    noteNo: record.noteNo,
    receiver: record.receiver,
    quantityKg: formatNumberInput(record.quantityKg),
    containers: formatNumberInput(record.containers),
    quality: record.quality ?? "",
    brix: formatNumberInput(record.brix),
    remark: record.remark ?? "",
  }),

  createSchema: (context) => {
    const { recordId, book, localization } = context;
    const { requiredText, optionalText, createNumber, createOptionalNumber } =
      createFieldSchemas(localization);
    return z
      .object({
        ...createCommonShape(context),
        plotId: z.string().min(1, localization.t("harvestDelivery.errors.noPlot")),
        noteNo: requiredText,
        receiver: requiredText,
        quantityKg: createNumber({ maximum: MAX_QUANTITY_KG }),
        containers: createOptionalNumber({ maximum: MAX_CONTAINER_COUNT, isInteger: true }),
        quality: optionalText,
        brix: createOptionalNumber({ maximum: MAX_BRIX }),
        remark: optionalText,
      })
      .refine((values) => findDuplicateDelivery(book, { ...values, id: recordId }) === undefined, {
        path: ["noteNo"],
        message: localization.t("harvestDelivery.errors.duplicateNote"),
      })
      .transform(({ retainedSnapshot, ...fields }) => ({
        type: "harvestDelivery" as const,
        id: recordId,
        ...fields,
        snapshot: createSnapshot({ plotIds: [fields.plotId] }, book.masterData, retainedSnapshot),
      }));
  },

  findWarning: findDeliveryWarning,
};
