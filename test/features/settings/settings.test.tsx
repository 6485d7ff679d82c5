import { act, fireEvent, screen } from "@testing-library/react-native";

import { TAB_ROLE } from "@/ui/tab-role";
import { createSpray, MASTER_DATA, OPERATOR_ONE } from "@test/support/fixtures";
import { renderApp, restartApp } from "@test/support/render-app";
import { fillField, pressButton, pressControl } from "@test/support/user-actions";

test("the farm name becomes the page title", async () => {
  const services = await renderApp({ initialUrl: "/settings" });
  await pressButton(/^Farm details/);
  await fillField("Farm name", " Field & Vine ");
  await pressButton("Save");
  await restartApp(services);
  expect(screen.getByRole("heading", { name: "Field & Vine" })).toBeOnTheScreen();
});

test("the default operator fills a new spray", async () => {
  const operators = [OPERATOR_ONE, { ...OPERATOR_ONE, id: "O2", name: "Operator Two" }];
  const services = await renderApp({
    masterData: { ...MASTER_DATA, operators },
    initialUrl: "/settings",
  });
  await pressButton(/^Default operator/);
  await pressControl("radio", "Operator Two");
  await restartApp(services, "/records/new?type=spray");
  expect(screen.getByRole("button", { name: "Operator: Operator Two" })).toBeOnTheScreen();
});

test("a tank volume adds the fills to the spray form", async () => {
  const spray = createSpray({ waterLPerHa: 1000 });
  const services = await renderApp({ sentRecords: [spray], initialUrl: "/settings/tank" });
  await fillField("Sprayer tank", "800");
  await pressButton("Save");
  await restartApp(services, `/records/${spray.id}`);
  expect(screen.getByText("2 fills · 1,200 l")).toBeOnTheScreen();
});

test("the extra waiting day moves the earliest harvest date", async () => {
  const services = await renderApp({ sentRecords: [createSpray()], initialUrl: "/settings" });
  await act(async () =>
    fireEvent(screen.getByLabelText("Count one more waiting day"), "valueChange", true),
  );
  await restartApp(services);
  expect(screen.getByText("No harvest before 23 Aug")).toBeOnTheScreen();
});

test("the language follows the first supported language of the phone", async () => {
  await renderApp({ languageTags: ["fr-FR", "it-IT"] });
  expect(screen.getByRole(TAB_ROLE, { name: "Trattamenti" })).toBeOnTheScreen();
});

test("a selected language applies at once", async () => {
  await renderApp({ initialUrl: "/settings" });
  await pressButton(/^App language/);
  await pressControl("radio", "Deutsch");
  expect(screen.getByRole("heading", { name: "Einstellungen" })).toBeOnTheScreen();
});

test("the exported log contains a logged error", async () => {
  const services = await renderApp({ initialUrl: "/settings" });
  services.logger.logError("Send failed", new Error("PUT timed out"));
  await pressButton(/^Export log file/);
  expect(new TextDecoder().decode(services.sharedFiles[0].bytes)).toContain(
    "Send failed: Error: PUT timed out",
  );
});
