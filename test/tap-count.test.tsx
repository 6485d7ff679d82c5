import {
  CAPTAN,
  createDelivery,
  createSpray,
  LOWER_MEADOW,
  MASTER_DATA,
  MILL_FIELD,
  SULPHUR,
} from "@test/support/fixtures";
import { readStoredRecords, renderApp } from "@test/support/render-app";
import { fillField, pressControl } from "@test/support/user-actions";

const UPPER_MEADOW = { ...LOWER_MEADOW, id: "P09", name: "Upper Meadow" };

const LAST_SPRAY = createSpray({
  plots: [LOWER_MEADOW, MILL_FIELD],
  lines: [
    { product: CAPTAN, dosePerHa: 1.8 },
    { product: SULPHUR, dosePerHa: 3 },
  ],
  waterLPerHa: 500,
});

const EXPECTED_SPRAY = {
  date: "2026-08-10",
  lines: [
    { productId: CAPTAN.id, dosePerHa: 1.8 },
    { productId: SULPHUR.id, dosePerHa: 3 },
  ],
  target: "Scab",
  waterLPerHa: 500,
  operatorId: LAST_SPRAY.operatorId,
};

/** Counts each press and each field focus. Keystrokes are not taps. */
function createCountingUser() {
  const user = {
    tapCount: 0,
    async pressControl(name, role: Parameters<typeof pressControl>[0] = "button") {
      user.tapCount += 1;
      await pressControl(role, name);
    },
    async fillField(label, text) {
      user.tapCount += 1;
      await fillField(label, text);
    },
  };
  return user;
}

async function finishSpray(user) {
  await user.pressControl("Add Captan 80 WG");
  await user.pressControl("Add Sulphur 80 WG");
  await user.pressControl("Scab");
  await user.pressControl("Save spray");
}

test("repeating the last spray takes 2 taps", async () => {
  const services = await renderApp({ sentRecords: [LAST_SPRAY] });
  const user = createCountingUser();

  await user.pressControl("Repeat");
  await user.pressControl("Save spray");

  const [spray] = await readStoredRecords(services, "spray");
  expect(spray).toMatchObject({ ...EXPECTED_SPRAY, plotIds: LAST_SPRAY.plotIds });
  expect(user.tapCount).toBe(2);
});

test("two known products on a recent plot selection take 6 taps", async () => {
  const services = await renderApp({ sentRecords: [LAST_SPRAY] });
  const user = createCountingUser();

  await user.pressControl("New spray");
  await user.pressControl("Lower Meadow, Mill Field");
  await finishSpray(user);

  const [spray] = await readStoredRecords(services, "spray");
  expect(spray).toMatchObject({ ...EXPECTED_SPRAY, plotIds: LAST_SPRAY.plotIds });
  expect(user.tapCount).toBe(6);
});

test("two known products on any two plots take 9 taps", async () => {
  const masterData = { ...MASTER_DATA, plots: [...MASTER_DATA.plots, UPPER_MEADOW] };
  const services = await renderApp({ masterData, sentRecords: [LAST_SPRAY] });
  const user = createCountingUser();

  await user.pressControl("New spray");
  await user.pressControl("Plots");
  await user.pressControl(/Mill Field/, "checkbox");
  await user.pressControl(/Upper Meadow/, "checkbox");
  await user.pressControl(/^Use 2 plots/);
  await finishSpray(user);

  const [spray] = await readStoredRecords(services, "spray");
  expect(spray).toMatchObject({ ...EXPECTED_SPRAY, plotIds: [MILL_FIELD.id, UPPER_MEADOW.id] });
  expect(user.tapCount).toBe(9);
});

test("the next delivery from the same plot takes 3 taps", async () => {
  const services = await renderApp({
    sentRecords: [createDelivery({ noteNo: "0457" })],
    initialUrl: "/harvest",
  });
  const user = createCountingUser();

  await user.pressControl("New delivery");
  await user.fillField("Gross quantity", "3120");
  await user.pressControl("Save delivery");

  const [delivery] = await readStoredRecords(services, "harvestDelivery");
  expect(delivery).toMatchObject({
    plotId: LOWER_MEADOW.id,
    receiver: "Coop A",
    noteNo: "0458",
    quantityKg: 3120,
  });
  expect(user.tapCount).toBe(3);
});
