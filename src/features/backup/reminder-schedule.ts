import {
  type CalendarDate,
  countDaysBetween,
  getLocalDate,
  type Timestamp,
} from '@/lib/calendar-date';

const REMINDER_INTERVAL_DAYS = 30;

type ReminderHistory = {
  onboardedAt: Timestamp | null;
  exportedAt: Timestamp | null;
  dismissedAt: Timestamp | null;
};

/** The interval runs from the last export, or from onboarding, and a dismissal restarts it. */
export function isReminderDue(
  { onboardedAt, exportedAt, dismissedAt }: ReminderHistory,
  today: CalendarDate,
): boolean {
  return [exportedAt ?? onboardedAt, dismissedAt]
    .filter((timestamp) => timestamp !== null)
    .every(
      (timestamp) => countDaysBetween(getLocalDate(timestamp), today) >= REMINDER_INTERVAL_DAYS,
    );
}
