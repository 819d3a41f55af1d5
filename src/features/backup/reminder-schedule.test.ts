import { TODAY } from '@test/fixed-clock';

import { isReminderDue } from './reminder-schedule';

const DAYS_AGO_29 = '2026-12-10T12:00:00.000Z';
const DAYS_AGO_30 = '2026-12-09T12:00:00.000Z';
const YEAR_AGO = '2026-01-08T12:00:00.000Z';

it.each([
  [{ onboardedAt: DAYS_AGO_29 }, false],
  [{ onboardedAt: DAYS_AGO_30 }, true],
  [{ exportedAt: DAYS_AGO_29 }, false],
  [{ exportedAt: DAYS_AGO_30 }, true],
  [{ dismissedAt: DAYS_AGO_29 }, false],
  [{ dismissedAt: DAYS_AGO_30 }, true],
  [{ dismissedAt: DAYS_AGO_30, exportedAt: DAYS_AGO_29 }, false],
])('counts 30 days from the latest timestamp: %j gives isDue=%s', (overrides, expected) => {
  const history = { onboardedAt: YEAR_AGO, exportedAt: null, dismissedAt: null, ...overrides };

  expect(isReminderDue(history, TODAY)).toBe(expected);
});
