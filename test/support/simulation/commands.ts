import fc from "fast-check";

export const INITIAL_LABELS = ["Orchard", "Tractor", "Cellar"];
export const SEASONS = [2025, 2026];

const deviceIndex = fc.nat(INITIAL_LABELS.length - 1);
const itemIndex = fc.nat(50);
const season = fc.constantFrom(...SEASONS);

/** `operationIndex` selects the request, upload or storage write at which the fault starts. */
const sendFault = fc.oneof(
  fc.record({ kind: fc.constantFrom("lostReply", "truncatedWrite"), operationIndex: fc.nat(2) }),
  fc.record({
    kind: fc.constantFrom("connectionLoss", "fullStorage", "storageError", "processExit"),
    operationIndex: fc.nat(8),
  }),
);

function defineCommand(type: string, weight: number, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }) };
}

export const commandsArbitrary = fc.array(
  fc.oneof(
    defineCommand("createRecord", 6, { season }),
    defineCommand("editRecord", 4, { itemIndex, season }),
    defineCommand("deleteRecord", 3, { itemIndex }),
    defineCommand("sendRecords", 5),
    defineCommand("sendWithFault", 6, { fault: sendFault }),
    defineCommand("sendFromAllDevices", 1),
    defineCommand("changeDuringSend", 2, { itemIndex, season, isDeletion: fc.boolean() }),
    defineCommand("restartApp", 1),
    defineCommand("shiftClock", 2, { offsetHours: fc.integer({ min: -72, max: 72 }) }),
    defineCommand("renameDevice", 2, {
      deviceLabel: fc.constantFrom(...INITIAL_LABELS, "Barn", "BARN"),
    }),
    defineCommand("restoreConflictingDevice", 2),
    defineCommand("replaceDevice", 1),
    defineCommand("cloneDevice", 1),
    defineCommand("damageFile", 2, {
      itemIndex,
      damage: fc.constantFrom("truncate", "delete", "revert", "copy"),
    }),
  ),
  { maxLength: 50, size: "max" },
);
