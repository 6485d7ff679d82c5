import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { BackHandler, Keyboard } from "react-native";

import { logUncaughtErrors } from "@/adapters/native/uncaught-errors";
import { AppProviders, StoreLoader } from "@/features/shell";
import { useAppStore } from "@/store/hooks";
import { List } from "@/ui/list";
import { Text } from "@/ui/text";
import { createFakeServices, type FakeServices } from "@dev/fakes/fake-services";
import { readStoredState, renderApp } from "@test/support/render-app";
import { advanceTime, fillField, pressButton } from "@test/support/user-actions";

jest.useFakeTimers();

/** Mounts and unmounts the app's root, as an Android activity does. Returns the store that it used. */
async function runActivity(services: FakeServices) {
  const onStore = jest.fn();
  function StoreProbe() {
    const store = useAppStore();
    useEffect(() => void onStore(store), [store]);
    return <Text>Loaded</Text>;
  }
  render(
    <AppProviders services={services}>
      <StoreLoader>
        <StoreProbe />
      </StoreLoader>
    </AppProviders>,
  );
  await screen.findByText("Loaded");
  screen.unmount();
  return onStore.mock.lastCall[0];
}

test("a recreated activity continues with the same store", async () => {
  const services = createFakeServices();
  const firstStore = await runActivity(services);

  expect(await runActivity(services)).toBe(firstStore);
});

test("an uncaught error is logged before React Native handles it", () => {
  const { logger } = createFakeServices();
  const defaultHandler = jest.fn(() => logger.readLog());
  ErrorUtils.setGlobalHandler(defaultHandler);
  logUncaughtErrors(logger);

  ErrorUtils.getGlobalHandler()(new RangeError("index is -1"), true);

  expect(defaultHandler).toHaveReturnedWith(expect.stringContaining("RangeError: index is -1"));
});

test("a list ignores the layout event of a row that was removed", () => {
  const renderItem = ({ item }: { item: string }) => <Text>{item}</Text>;
  render(<List data={["First", "Second"]} renderItem={renderItem} />);
  const { onLayout } = screen.root.find(
    (node) => typeof node.type === "string" && node.props.index === 1,
  ).props;

  screen.rerender(<List data={["First"]} renderItem={renderItem} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 72 } } })).not.toThrow();
});

test("the system's back action closes an open sheet", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await renderApp();
  await pressButton(/^Season/);
  expect(screen.getByRole("radio", { name: "2025" })).toBeOnTheScreen();

  await act(async () => addEventListener.mock.lastCall[1](undefined));

  expect(screen.queryByRole("radio", { name: "2025" })).toBeNull();
});

test("saving a form closes the keyboard", async () => {
  await renderApp({ initialUrl: "/settings/farm" });
  await fillField("Farm name", "Linden Farm");
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  await pressButton("Save");

  expect(dismiss).toHaveBeenCalled();
});

test("a press on the title of a switch row toggles the setting", async () => {
  const services = await renderApp({
    initialUrl: "/settings",
    isLinked: true,
    settings: { isAutoSendEnabled: true },
  });

  await act(async () => fireEvent.press(screen.getByText("Send automatically")));
  await advanceTime();

  expect((await readStoredState(services)).settings.isAutoSendEnabled).toBe(false);
});
