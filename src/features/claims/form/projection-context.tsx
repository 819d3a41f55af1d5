import { useStore } from '@tanstack/react-form';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import type { SchemaForm } from '@/components/form/use-form-controller';
import { RetryNotice } from '@/components/ui/retry-notice';
import { useEventSnapshot } from '@/features/events/use-event-summary';
import type { ClaimRecord } from '@/lib/database/schema/claims';
import type { EventRecord } from '@/lib/database/schema/events';
import { parsePence } from '@/lib/money';
import { useToday } from '@/lib/today';

import type { ClaimValues } from './claim-schema';
import {
  type Balance,
  type Expense,
  getOverLimitPence,
  listBalances,
  projectSummary,
} from './projection';

type Projection = {
  event: EventRecord;
  expense: Expense;
  balances: Balance[];
  overLimitPence: number;
};

const ProjectionContext = createContext<Projection | null>(null);

type ProjectionProviderProps = {
  form: SchemaForm<ClaimValues>;
  savedClaim: ClaimRecord | null;
  children: ReactNode;
};

/** Calculates once per change, and renders again only the parts of the form that show the result. */
export function ProjectionProvider({
  form,
  savedClaim,
  children,
}: ProjectionProviderProps): ReactElement {
  const today = useToday();
  const { eventId, date, category, amount } = useStore(form.store, (state) => state.values);
  const snapshotQuery = useEventSnapshot(eventId);
  const savedSummary = snapshotQuery.data ?? null;

  const expense = { eventId, date, category, amountPence: parsePence(amount) ?? 0 };
  const summary = savedSummary && projectSummary(savedSummary, expense, savedClaim);
  const projection = summary && {
    event: summary.event,
    expense,
    balances: listBalances(summary, expense, today),
    overLimitPence: getOverLimitPence(summary),
  };

  return (
    <ProjectionContext value={projection}>
      {snapshotQuery.isError && (
        <RetryNotice
          title="Couldn’t load what is left for this event"
          onRetry={snapshotQuery.refetch}
        />
      )}
      {children}
    </ProjectionContext>
  );
}

/** The event's figures as they will be after the save. Null when the claim has no event. */
export function useProjection(): Projection | null {
  return useContext(ProjectionContext);
}
