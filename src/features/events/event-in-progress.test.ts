import { buildEvent } from '@dev/seed/factories';
import { TODAY } from '@test/fixed-clock';

import { findEventInProgress } from './event-in-progress';

it('picks the highest rate among the events in progress', () => {
  const summaries = [
    { event: buildEvent({ id: 'lower', dailyRatePence: 3000 }) },
    { event: buildEvent({ id: 'higher', dailyRatePence: 6000 }) },
    { event: buildEvent({ id: 'upcoming', dailyRatePence: 9000, startDate: '2027-01-09' }) },
  ];

  expect(findEventInProgress(summaries, TODAY).id).toBe('higher');
});
