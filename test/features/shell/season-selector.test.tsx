import { act, screen } from "@testing-library/react-native";

import { renderApp } from "@test/support/render-app";
import { pressButton, pressControl } from "@test/support/user-actions";

test("the selector changes the season", async () => {
  await renderApp();
  await pressButton("Season 2026");
  await pressControl("radio", "2025");
  expect(screen.getByRole("button", { name: "Season 2025" })).toBeOnTheScreen();
});

test("the default season follows the calendar year when the app returns to the foreground", async () => {
  const services = await renderApp();
  services.setCurrentTime(new Date("2027-01-01T08:00:00"));
  await act(async () => services.emitAppState("foreground"));
  expect(screen.getByRole("button", { name: "Season 2027" })).toBeOnTheScreen();
});
