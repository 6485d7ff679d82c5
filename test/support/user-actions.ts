import { act, fireEvent, screen } from "@testing-library/react-native";

import { TAB_ROLE } from "@/ui/tab-role";

const FRAME_DURATION_MS = 16;

/** Runs due timers and the promise callbacks that they start. */
export async function advanceTime(durationMs = FRAME_DURATION_MS * 2) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(
  role: "button" | "tab" | "checkbox" | "radio",
  name: string | RegExp,
) {
  const control = await screen.findByRole(role === "tab" ? TAB_ROLE : role, {
    name,
    disabled: false,
  });
  await act(async () => fireEvent.press(control));
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  await pressControl("button", name);
}

export async function fillField(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
  await advanceTime();
}

export async function selectDate(date: string) {
  await pressButton(/^Date:/);
  await fillField("YYYY-MM-DD", date);
  await pressButton("Done");
}
