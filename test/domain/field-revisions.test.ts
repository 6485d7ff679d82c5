import fc from "fast-check";

import { mergeFields, reviseFields } from "@/domain/field-revisions";
import { CAPTAN } from "@test/support/fixtures";

function editProduct(product, changes, timeMs) {
  return reviseFields(product, { ...product, ...changes }, new Date(timeMs)) ?? product;
}

test("a later edit of another field does not revert the waiting days", () => {
  const first = editProduct(CAPTAN, { waitingDays: 28 }, 100);
  const second = editProduct(CAPTAN, { openingStock: 5 }, 200);
  expect(mergeFields(first, second)).toMatchObject({
    waitingDays: 28,
    openingStock: 5,
    revision: 200,
  });
});

test("the later edit of one field wins", () => {
  const first = editProduct(CAPTAN, { waitingDays: 28 }, 100);
  const second = editProduct(CAPTAN, { waitingDays: 14 }, 200);
  expect(mergeFields(second, first).waitingDays).toBe(14);
});

test("a cleared field stays cleared", () => {
  const cleared = editProduct(CAPTAN, { registrationNo: undefined }, 100);
  expect(mergeFields(CAPTAN, JSON.parse(JSON.stringify(cleared))).registrationNo).toBeUndefined();
});

test("unchanged content gets no revision", () => {
  expect(reviseFields(CAPTAN, { ...CAPTAN, nPercent: undefined }, new Date(100))).toBeUndefined();
});

test("three devices reach the same item in any merge order", () => {
  const editArbitrary = fc.tuple(
    fc.constantFrom("waitingDays", "nPercent"),
    fc.constantFrom(1, 2, undefined),
    fc.nat(8),
  );
  const productArbitrary = fc
    .tuple(fc.nat(4), fc.array(editArbitrary, { maxLength: 4 }))
    .map(([revision, edits]) =>
      edits.reduce(
        (product, [name, value, timeMs]) => editProduct(product, { [name]: value }, timeMs),
        { ...CAPTAN, revision },
      ),
    );
  const mergeAsJson = (first, second) =>
    mergeFields(JSON.parse(JSON.stringify(first)), JSON.parse(JSON.stringify(second)));

  fc.assert(
    fc.property(productArbitrary, productArbitrary, productArbitrary, (first, second, third) => {
      expect(mergeAsJson(mergeAsJson(first, second), third)).toEqual(
        mergeAsJson(mergeAsJson(third, second), first),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
