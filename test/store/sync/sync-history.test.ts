import { selectFailedRun } from "@/store/sync/sync-selectors";
import { MAX_RUN_COUNT, selectSyncRuns } from "@/store/sync/sync-slice";
import { createSpray } from "@test/support/fixtures";
import { createFarmWithSentSpray } from "@test/support/sync-farm";

async function repeatBeyondLimit(action: () => Promise<unknown>) {
  for (let index = 0; index <= MAX_RUN_COUNT; index += 1) {
    await action();
  }
}

test("the history is bounded", async () => {
  const { orchard } = await createFarmWithSentSpray();

  await repeatBeyondLimit(async () => {
    await orchard.saveRecord(createSpray());
    await orchard.sendRecords();
  });

  expect(selectSyncRuns(orchard.getState())).toHaveLength(MAX_RUN_COUNT);
});

test("sends without changes occupy one entry of the history", async () => {
  const { orchard } = await createFarmWithSentSpray();

  await repeatBeyondLimit(orchard.sendRecords);

  expect(selectSyncRuns(orchard.getState())).toMatchObject([{ sentCount: 0 }, { sentCount: 1 }]);
});

test("a repeated failure occupies one entry of the history", async () => {
  const { orchard } = await createFarmWithSentSpray();
  orchard.services.faults.setActive("timeout", true);

  await repeatBeyondLimit(orchard.sendRecords);

  expect(selectSyncRuns(orchard.getState())).toMatchObject([
    { errorCode: "timeout" },
    { sentCount: 1 },
  ]);
});

test("a successful send clears the last error", async () => {
  const { orchard } = await createFarmWithSentSpray();
  orchard.services.faults.setActive("timeout", true);
  await orchard.sendRecords();
  orchard.services.faults.setActive("timeout", false);

  await orchard.sendRecords();

  expect(selectFailedRun(orchard.getState())).toBeUndefined();
});
