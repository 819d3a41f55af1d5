import { calculateAllowance } from '@/features/events/allowance';
import { renderJourneyTable } from '@/features/mileage/export/journey-table';
import { getCountryName } from '@/features/rates/countries';
import type { CalendarDate } from '@/lib/calendar-date';
import { formatInteger } from '@/lib/decimal';
import { type Html, html, type HtmlContent } from '@/lib/export/html';
import {
  formatDocumentPeriod,
  type LabelledValue,
  renderDocument,
  renderNote,
  renderValues,
  renderValueSection,
} from '@/lib/export/print-document';
import { formatBalance, formatPence } from '@/lib/money';

import { buildAllowanceSection, describeAllowanceRule } from './allowance-section';
import type { AuditPack } from './audit-pack';
import { renderClaimTable } from './claim-table';

function listTotals({ event, totalPence, claims, imageCount }: AuditPack): LabelledValue[] {
  return [
    { label: 'Total claimed', value: formatPence(totalPence) },
    event.claimLimitPence !== null && {
      label: `Claim limit (${formatBalance(event.claimLimitPence - totalPence)})`,
      value: formatPence(event.claimLimitPence),
    },
    { label: 'Claims', value: formatInteger(claims.length) },
    { label: 'Receipts', value: formatInteger(imageCount) },
  ].filter((total) => total !== false);
}

function renderClaims({ claims }: AuditPack): Html {
  return html`
    <h2>Claims</h2>
    ${claims.length > 0 ? renderClaimTable(claims) : renderNote('This event has no claims.')}
  `;
}

function renderJourneys({ journeys }: AuditPack): Html {
  return html`
    <h2>Linked journeys</h2>
    ${renderJourneyTable(journeys)}
    ${renderNote('Motor Mileage Allowance (MMA) is not part of the claim total.')}
  `;
}

/** The summary of the event, followed by `receiptPages`. */
export function renderPackDocument(
  pack: AuditPack,
  preparedDate: CalendarDate,
  receiptPages?: HtmlContent,
): string {
  const { event, subsistencePenceByDate } = pack;
  const allowance = calculateAllowance({ event, subsistencePenceByDate, today: preparedDate });

  return renderDocument({
    category: 'Audit pack',
    title: event.name,
    subtitle: `${getCountryName(event.countryCode)} · ${formatDocumentPeriod(event)}`,
    preparedDate,
    body: [
      renderValues('tiles', listTotals(pack)),
      renderValueSection(buildAllowanceSection(event, allowance)),
      renderNote(describeAllowanceRule(allowance)),
      renderClaims(pack),
      pack.journeys.length > 0 && renderJourneys(pack),
    ],
    appendix: receiptPages,
  });
}
