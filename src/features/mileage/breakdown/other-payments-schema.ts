import { z } from 'zod';

import { optionalAmountSchema } from '@/lib/amount-schema';
import { parsePence } from '@/lib/money';

/** Blank text and a typed zero both mean that there were no payments. */
export const otherPaymentsSchema = z
  .object({
    amount: z
      .string()
      .overwrite((text) => (parsePence(text) === 0 ? '' : text))
      .pipe(optionalAmountSchema),
  })
  .transform(({ amount }) => amount ?? 0);
