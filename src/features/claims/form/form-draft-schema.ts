import { z } from 'zod';

import { AI_FAILURE_REASONS, AI_STATES } from '@/lib/database/schema/receipts';

import { claimValuesSchema } from './claim-schema';

const receiptSchema = z.object({
  id: z.string(),
  claimId: z.string(),
  fileName: z.string(),
  width: z.number(),
  height: z.number(),
  aiState: z.enum(AI_STATES),
  aiTotalHundredths: z.number().nullable(),
  aiCurrency: z.string().nullable(),
  aiFailureReason: z.enum(AI_FAILURE_REASONS).nullable(),
  createdAt: z.string(),
});

export const formDraftSchema = z.object({
  claimId: z.string(),
  values: claimValuesSchema,
  addedReceipts: z.array(receiptSchema),
  removedReceiptIds: z.array(z.string()),
});

/** The state of an open claim form, stored so that it survives the system ending the app. */
export type FormDraft = z.infer<typeof formDraftSchema>;
