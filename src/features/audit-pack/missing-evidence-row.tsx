import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { CATEGORIES } from '@/features/claims/categories';
import { formatDate } from '@/lib/date-format';
import { formatPence } from '@/lib/money';
import { useToday } from '@/lib/today';

import { type AuditClaim, describeMissingEvidence, getClaimTitle } from './audit-claim';

export function MissingEvidenceRow({ claim }: { claim: AuditClaim }): ReactElement {
  const today = useToday();
  const details = [
    formatDate(claim.date, today),
    formatPence(claim.amountPence),
    describeMissingEvidence(claim),
  ];

  return (
    <ListRow
      title={getClaimTitle(claim)}
      subtitle={details.join(' · ')}
      leading={<IconTile icon={CATEGORIES[claim.category].icon} tone="warning" />}
      hasChevron
      onPress={() => router.navigate({ pathname: '/claims/[id]', params: { id: claim.id } })}
    />
  );
}
