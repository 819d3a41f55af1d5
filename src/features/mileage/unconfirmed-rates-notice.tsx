import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { LAST_CONFIRMED_TAX_YEAR } from '@/config/hmrc-mileage';

import type { TaxRelief } from './tax-relief';

export function UnconfirmedRatesNotice({ relief }: { relief: TaxRelief }): ReactElement | null {
  if (!relief.hasUnconfirmedRates) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      title={`Using HMRC’s ${LAST_CONFIRMED_TAX_YEAR} rates`}
      message={`Check the rates for ${relief.taxYear} on GOV.UK before you claim.`}
    />
  );
}
