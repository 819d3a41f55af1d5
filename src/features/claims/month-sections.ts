import type { ListSection } from '@/components/ui/section-list';
import { formatMonth } from '@/lib/date-format';

import type { ClaimListItem } from './queries';

export function groupByMonth(claims: ClaimListItem[]): ListSection<ClaimListItem>[] {
  const months = new Set(claims.map((claim) => claim.date.slice(0, 7)));

  return [...months].map((month) => ({
    key: month,
    header: { title: formatMonth(`${month}-01`) },
    rows: claims.filter((claim) => claim.date.startsWith(month)),
  }));
}
