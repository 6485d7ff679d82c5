import { deliveryDefinition } from "@/features/records/harvest-delivery/delivery-definition";
import { createDelivery, createTestBook, LOWER_MEADOW } from "@test/support/fixtures";
import { createFormContext, submitValues } from "@test/support/form-context";

const existingDelivery = createDelivery({ noteNo: "0457", receiver: "Coop A" });

function validateDelivery(values, recordId = "new-id") {
  const context = createFormContext({ recordId, book: createTestBook([existingDelivery]) });
  const duplicateValues = {
    plotId: LOWER_MEADOW.id,
    noteNo: "0457",
    receiver: "Coop A",
    quantityKg: "100",
  };
  return submitValues(deliveryDefinition, { ...duplicateValues, ...values }, context).errors;
}

test("a duplicate note is found without case and outer spaces", () => {
  expect(validateDelivery({ receiver: "coop a " })).toEqual({
    noteNo: "Delivery note already recorded",
  });
});

test.each([
  ["another receiver", { receiver: "Coop B" }],
  ["another season", { date: "2025-09-01" }],
])("the same number is accepted for %s", (_name, values) => {
  expect(validateDelivery(values)).toBeUndefined();
});

test("an edited delivery is not its own duplicate", () => {
  expect(validateDelivery({}, existingDelivery.id)).toBeUndefined();
});

test("containers must be a whole number", () => {
  expect(validateDelivery({ noteNo: "0458", containers: "2.5" })).toEqual({
    containers: "Enter a whole number",
  });
});
