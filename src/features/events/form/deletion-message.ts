import { getRetentionNotice } from '@/features/receipts/retention';
import type { CalendarDate } from '@/lib/calendar-date';
import { formatCount } from '@/lib/count-format';

import type { EventDependents } from '../mutations';

export function getDeletionMessage(
  { claimCount, receiptFileNames, journeyCount, lastSubmittedAt }: EventDependents,
  today: CalendarDate,
): string {
  const sentences = [
    claimCount === 0
      ? 'It has no claims or receipts.'
      : `This also deletes its ${formatCount(claimCount, 'claim')} and ${formatCount(receiptFileNames.length, 'receipt')}.`,
    getRetentionNotice(lastSubmittedAt, today),
    journeyCount === 0
      ? null
      : `Your mileage log keeps its ${formatCount(journeyCount, 'journey')}.`,
  ];

  return sentences.filter((sentence) => sentence !== null).join(' ');
}
