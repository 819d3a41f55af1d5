import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });

  await act(async () => void fireEvent.press(button));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `dayName` is a day in the displayed month, as in "12 January 2027". */
export async function pickDay(label: string, dayName: string) {
  await pressButton(new RegExp(`^${label}:`));
  await pressButton(dayName);
}

export async function pickOption(label: string, optionName: string) {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${optionName}`) }));
}

/** Runs the accessibility action that is equivalent to a swipe on the row. */
export async function advanceRow(name: RegExp) {
  const row = await screen.findByRole('button', { name });

  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'advance' } }),
  );
}

export function waitUntilAbsent(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
