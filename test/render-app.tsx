import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/lib/services/context';
import { CalendarSheet } from '@dev/stand-ins/calendar-sheet';
import { OptionSheet } from '@dev/stand-ins/option-sheet';

/** Renders the real routes at `initialUrl` and waits for start-up to finish. */
export async function renderApp(initialUrl: string, testServices) {
  const services = { DatePicker: CalendarSheet, OptionPicker: OptionSheet, ...testServices };

  const result = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await screen.findAllByRole('heading');

  return result;
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });

  await act(async () => void fireEvent.press(button));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `dayName` is a day in the month on show, as in "12 January 2027". */
export async function pickDay(label: string, dayName: string) {
  await pressButton(new RegExp(`^${label}:`));
  await pressButton(dayName);
}
