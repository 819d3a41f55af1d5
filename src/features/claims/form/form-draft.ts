import { z } from 'zod';

import { AI_FAILURE_REASONS, AI_STATES } from '@/lib/database/schema/receipts';
import type { FlagStore } from '@/lib/services/types';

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

const formDraftSchema = z.object({
  claimId: z.string(),
  values: claimValuesSchema,
  addedReceipts: z.array(receiptSchema),
  removedReceiptIds: z.array(z.string()),
});

/** The state of an open claim form, stored so that it survives the system ending the app. */
export type FormDraft = z.infer<typeof formDraftSchema>;

/** A stored value that does not parse counts as no draft, so that it cannot block start-up. */
export function readFormDraft(flagStore: FlagStore): FormDraft | null {
  const json = flagStore.getFlag('claimFormDraft');

  try {
    return json === null ? null : formDraftSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeFormDraft(flagStore: FlagStore, draft: FormDraft): void {
  flagStore.setFlag('claimFormDraft', JSON.stringify(draft));
}

/** Leaves the draft of any other claim in place. */
export function deleteFormDraft(flagStore: FlagStore, claimId: string): void {
  if (readFormDraft(flagStore)?.claimId === claimId) {
    flagStore.deleteFlag('claimFormDraft');
  }
}
