import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatPence } from '@/lib/money';

import type { MmaTotals } from './mma';

export function UnpaidMmaNotice({ totals }: { totals: MmaTotals }): ReactElement | null {
  const { draft, submitted } = totals.mmaPenceByStatus;
  if (totals.unpaidMmaPence === 0) {
    return null;
  }

  const details = [
    draft > 0 && `${formatPence(draft)} to submit`,
    submitted > 0 && `${formatPence(submitted)} waiting`,
  ];

  return (
    <Notice
      tone="info"
      icon={Banknote}
      title={`MOD owes you ${formatPence(totals.unpaidMmaPence)} in MMA`}
      message={details.filter(Boolean).join(' · ')}
    />
  );
}
