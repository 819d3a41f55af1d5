import { z } from 'zod';

import { MAX_CLAIM_DESCRIPTION_LENGTH } from '@/config/limits';
import { amountSchema } from '@/lib/amount-schema';
import { CLAIM_STATUSES } from '@/lib/claim-status';
import { CLAIM_CATEGORIES } from '@/lib/database/schema/claims';

/** The form as typed, valid or not. */
export const claimValuesSchema = z.object({
  amount: z.string(),
  eventId: z.string().nullable(),
  date: z.iso.date('Choose a date'),
  category: z.enum(CLAIM_CATEGORIES),
  description: z.string(),
  status: z.enum(CLAIM_STATUSES),
  /** True after "Revert to draft", which clears the saved stamps even if the status advances again. */
  isReverted: z.boolean(),
});

export const claimSchema = claimValuesSchema
  .extend({
    amount: amountSchema,
    description: z
      .string()
      .trim()
      .max(MAX_CLAIM_DESCRIPTION_LENGTH, `Use ${MAX_CLAIM_DESCRIPTION_LENGTH} characters or fewer`),
  })
  .transform(({ amount, ...otherValues }) => ({ ...otherValues, amountPence: amount }));

export type ClaimValues = z.input<typeof claimSchema>;

export type ClaimInput = z.output<typeof claimSchema>;
