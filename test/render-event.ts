import { buildClaim, buildEvent } from '@dev/seed/factories';

import { openApp } from './render-app';

/** Renders the app with an event of id="exercise": five days at £10, with today as day 3. */
export function openEvent(url: string, eventOverrides = {}, claimOverrides: object[] = []) {
  const event = buildEvent({
    id: 'exercise',
    startDate: '2027-01-06',
    endDate: '2027-01-10',
    dailyRatePence: 1000,
    rateLabel: 'manual',
    ...eventOverrides,
  });
  const claims = claimOverrides.map((overrides) => buildClaim({ eventId: event.id, ...overrides }));
  return openApp(url, { events: [event], claims });
}
