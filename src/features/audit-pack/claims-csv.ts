import { CATEGORIES } from '@/features/claims/categories';
import { getLocalDate } from '@/lib/calendar-date';
import { STATUS_LABELS } from '@/lib/claim-status';
import { buildCsv, type CsvColumn } from '@/lib/export/csv';
import { formatPenceAsDecimal } from '@/lib/money';

import {
  type AuditClaim,
  describeMissingEvidence,
  getImageFileName,
  listAvailableReceipts,
} from './audit-claim';

function formatImageFileNames(claim: AuditClaim): string {
  return listAvailableReceipts(claim)
    .map((receipt) => getImageFileName(claim, receipt))
    .join(', ');
}

const COLUMNS: CsvColumn<AuditClaim>[] = [
  { header: 'Claim number', getCell: (claim) => claim.number },
  { header: 'Date', getCell: (claim) => claim.date },
  { header: 'Category', getCell: (claim) => CATEGORIES[claim.category].label },
  { header: 'Description', getCell: (claim) => claim.description },
  { header: 'Amount (£)', getCell: (claim) => formatPenceAsDecimal(claim.amountPence) },
  { header: 'Status', getCell: (claim) => STATUS_LABELS[claim.status] },
  {
    header: 'Submitted on',
    getCell: ({ submittedAt }) => submittedAt && getLocalDate(submittedAt),
  },
  { header: 'Paid on', getCell: ({ paidAt }) => paidAt && getLocalDate(paidAt) },
  { header: 'Receipt files', getCell: formatImageFileNames },
  { header: 'Missing evidence', getCell: describeMissingEvidence },
];

export function buildClaimsCsv(claims: readonly AuditClaim[]): string {
  return buildCsv(COLUMNS, claims);
}
