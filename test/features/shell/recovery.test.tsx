import { screen } from "@testing-library/react-native";

import { createSpray } from "@test/support/fixtures";
import { startApp } from "@test/support/render-app";
import { createTestDevice } from "@test/support/test-device";
import { pressButton } from "@test/support/user-actions";

test("a retry after a failed read opens the book", async () => {
  const { services } = await createTestDevice({ profile: { name: "Linden Farm" } });
  services.faults.setActive("unreadableStorage", true);
  await startApp(services);
  expect(screen.getByText("The record book could not be opened")).toBeOnTheScreen();

  services.faults.setActive("unreadableStorage", false);
  await pressButton("Try again");

  expect(await screen.findByText("Linden Farm")).toBeOnTheScreen();
});

test("the raw data export contains the records of a book that cannot be loaded", async () => {
  const spray = createSpray();
  const { services } = await createTestDevice({ pendingRecords: [spray] });
  services.storage.values.set("espalier:document:settings", "{");
  await startApp(services);

  await pressButton("Export raw data");

  expect(new TextDecoder().decode(services.sharedFiles[0].bytes)).toContain(spray.id);
});

test("a render error shows the recovery screen and is logged", async () => {
  // React reports every caught render error to the console.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const { services } = await createTestDevice({
    pendingRecords: [{ ...createSpray(), date: "2026-13-45" }],
  });

  await startApp(services);

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  expect(services.logger.readLog()).toContain("Rendering failed: RangeError");
});
