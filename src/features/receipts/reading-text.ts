import type { TextColor } from '@/components/ui/text';
import { convertToPence, formatForeignAmount } from '@/features/rates/exchange-rates';
import { AI_FAILURE_MESSAGES } from '@/features/receipt-reading/failure-messages';
import type { ReadingResult } from '@/features/receipt-reading/read-receipt';
import { formatPence, formatPenceAsDecimal } from '@/lib/money';

const POUNDS_PROMPT = 'Enter what it cost you in pounds.';

type ReadingText = { title: string; detail: string; color?: TextColor };

function describeTotal(totalHundredths: number, currency: string | null): ReadingText {
  if (currency === 'GBP') {
    return { title: formatPence(totalHundredths), detail: 'Total read by AI' };
  }
  if (currency === null) {
    const title = `${formatPenceAsDecimal(totalHundredths)}, currency unclear`;
    return { title, detail: POUNDS_PROMPT };
  }

  const convertedPence = convertToPence(totalHundredths, currency);

  return {
    title: formatForeignAmount(totalHundredths, currency),
    detail:
      convertedPence === null
        ? POUNDS_PROMPT
        : `About ${formatPence(convertedPence)}. ${POUNDS_PROMPT}`,
  };
}

export function describeReading(reading: ReadingResult): ReadingText {
  if (reading.aiState === 'pending') {
    return { title: 'Reading the total…', detail: 'You don’t need to wait for it.' };
  }
  if (reading.aiState === 'failed') {
    const detail = AI_FAILURE_MESSAGES[reading.aiFailureReason ?? 'unreadable'];
    return { title: 'Reading failed', detail, color: 'danger' };
  }
  if (reading.aiTotalHundredths === null) {
    return { title: 'Not read yet', detail: 'AI can suggest its total.' };
  }

  return describeTotal(reading.aiTotalHundredths, reading.aiCurrency);
}
