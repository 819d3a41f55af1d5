import { CATEGORIES } from '@/features/claims/categories';
import { getLocalDate } from '@/lib/calendar-date';
import { STATUS_LABELS } from '@/lib/claim-status';
import { formatCount } from '@/lib/count-format';
import { formatDateWithYear } from '@/lib/date-format';
import type { Html } from '@/lib/export/html';
import { renderWarning, renderWithDetail } from '@/lib/export/print-document';
import { type PrintColumn, renderTable } from '@/lib/export/print-table';
import { formatPence } from '@/lib/money';
import { sumBy } from '@/lib/sum-by';

import {
  type AuditClaim,
  describeMissingEvidence,
  getClaimTitle,
  listAvailableReceipts,
} from './audit-claim';

function renderStatus({ status, submittedAt, paidAt }: AuditClaim): Html {
  const changedAt = paidAt ?? submittedAt;

  return renderWithDetail(
    STATUS_LABELS[status],
    changedAt !== null && formatDateWithYear(getLocalDate(changedAt)),
  );
}

function renderEvidence(claim: AuditClaim): Html {
  const imageCount = listAvailableReceipts(claim).length;
  const warning = describeMissingEvidence(claim);

  return renderWithDetail(
    imageCount > 0 && formatCount(imageCount, 'receipt'),
    warning !== null && renderWarning(warning),
  );
}

const COLUMNS: PrintColumn<AuditClaim>[] = [
  {
    header: 'No.',
    widthPercent: 6,
    renderCell: (claim) => claim.number,
    renderTotal: () => 'Total',
  },
  { header: 'Date', widthPercent: 13, renderCell: (claim) => formatDateWithYear(claim.date) },
  {
    header: 'Claim',
    renderCell: (claim) =>
      renderWithDetail(
        getClaimTitle(claim),
        claim.description !== '' && CATEGORIES[claim.category].label,
      ),
  },
  { header: 'Status', widthPercent: 14, renderCell: renderStatus },
  { header: 'Evidence', widthPercent: 17, renderCell: renderEvidence },
  {
    header: 'Amount',
    widthPercent: 14,
    isNumeric: true,
    renderCell: (claim) => formatPence(claim.amountPence),
    renderTotal: (claims) => formatPence(sumBy(claims, (claim) => claim.amountPence)),
  },
];

export function renderClaimTable(claims: readonly AuditClaim[]): Html {
  return renderTable(COLUMNS, claims);
}
