import { formatCount } from '@/lib/count-format';

import { type JourneyFormValues, paymentSchema } from './journey-schema';
import { calculateMmaPence, formatMmaRate, getPayableMiles } from '../mma';

type PaymentDescription = { amountPence: number; calculationText: string };

/** Returns null until the miles and the rate are both valid. */
export function describePayment(
  values: Pick<JourneyFormValues, 'miles' | 'mmaRate'>,
): PaymentDescription | null {
  const { data } = paymentSchema.safeParse(values);
  if (data === undefined) {
    return null;
  }

  const { miles: distanceTenthsOfMile, mmaRate: mmaPencePer100Miles } = data;
  const milesText = formatCount(getPayableMiles(distanceTenthsOfMile), 'mile');
  const roundingText = distanceTenthsOfMile % 10 === 0 ? '' : ', paid to the nearest mile';

  return {
    amountPence: calculateMmaPence({ distanceTenthsOfMile, mmaPencePer100Miles }),
    calculationText: `${milesText} × ${formatMmaRate(mmaPencePer100Miles)}${roundingText}`,
  };
}
