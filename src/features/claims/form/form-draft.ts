import type { FlagStore } from '@/lib/services/types';

// A separate module, so that a launch without a draft does not evaluate zod.
import { type FormDraft, formDraftSchema } from './form-draft-schema';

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
