import { renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/lib/services/context';
import type { Seed } from '@dev/seed/seed';
import { CalendarSheet } from '@dev/stand-ins/calendar-sheet';
import { OptionSheet } from '@dev/stand-ins/option-sheet';

import { createTestServices } from './services';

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

/** Renders an onboarded app that holds `seed`, and returns its services. */
export async function openApp(initialUrl: string, seed: Seed = {}) {
  const services = await createTestServices(seed);
  await renderApp(initialUrl, services);

  return services;
}
