import type { Allowance } from '@/features/events/allowance';
import type { EventRecord } from '@/lib/database/schema/events';
import type { RateLabel } from '@/lib/database/schema/rates';
import { formatInteger } from '@/lib/decimal';
import type { LabelledValue, ValueSection } from '@/lib/export/print-document';
import { formatBalance, formatPence } from '@/lib/money';

/** Worded for an auditor, to whom the app's "Your rate" would be wrong. */
const RATE_SOURCES: Record<RateLabel, string> = {
  jsp752: 'JSP 752',
  estimate: 'Estimate from HMRC’s travel rates, not an MOD limit',
  imported: 'Rate file imported by the claimant',
  manual: 'Entered by the claimant',
};

export function buildAllowanceSection(event: EventRecord, allowance: Allowance): ValueSection {
  const { dayCount, excludedDayCount, excessPence } = allowance;

  function buildRateValue(label: string, value: string): LabelledValue {
    return { label: event.rateLabel === 'estimate' ? `${label} (estimate)` : label, value };
  }

  return {
    title: 'Daily allowance',
    values: [
      buildRateValue('Daily rate', formatPence(event.dailyRatePence)),
      { label: 'Source of the rate', value: RATE_SOURCES[event.rateLabel] },
      { label: 'Days', value: formatInteger(dayCount) },
      excludedDayCount > 0 && {
        label: 'Days with meals provided, which carry no allowance',
        value: formatInteger(excludedDayCount),
      },
      buildRateValue('Entitlement', formatPence(allowance.entitlementPence)),
      { label: 'Subsistence claimed', value: formatPence(allowance.subsistencePence) },
      buildRateValue('Balance', formatBalance(allowance.remainingPence)),
      excessPence > 0 && buildRateValue('Not normally repaid', formatPence(excessPence)),
    ].filter((value) => value !== false),
  };
}

export function describeAllowanceRule({ isPooled }: Allowance): string {
  const poolingRule = isPooled
    ? 'From two nights away, the days are pooled.'
    : 'With fewer than two nights away, each day is capped separately.';

  return `The entitlement is a cap on receipted spending, not a payment. ${poolingRule}`;
}
