import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import {
  type CalendarDate,
  getLocalDate,
  type Timestamp,
  toCalendarDate,
} from '@/lib/calendar-date';
import { formatDateWithYear } from '@/lib/date-format';

/** JSP 752 para 04.0303: receipts are kept for 24 months from submission. */
const RETENTION_MONTHS = 24;

/** The sentence for a deletion dialog, or null when no retention period is running. */
export function getRetentionNotice(
  submittedAt: Timestamp | null,
  today: CalendarDate,
): string | null {
  if (submittedAt === null) {
    return null;
  }

  const endDate = toCalendarDate(addMonths(parseISO(getLocalDate(submittedAt)), RETENTION_MONTHS));
  if (endDate < today) {
    return null;
  }

  return `You should keep submitted receipts until ${formatDateWithYear(endDate)}, in case of an audit.`;
}
