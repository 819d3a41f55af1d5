import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { RELIEF_CLAIM_PERIOD_YEARS, SELF_ASSESSMENT_THRESHOLD_PENCE } from '@/config/hmrc-mileage';
import { formatDateWithYear } from '@/lib/date-format';
import { formatPence } from '@/lib/money';
import { useToday } from '@/lib/today';

import type { TaxRelief } from '../tax-relief';
import { getReliefDeadline } from '../tax-year';

export function ClaimGuidance({ relief }: { relief: TaxRelief }): ReactElement {
  const { taxYear, isSelfAssessmentLikely } = relief;
  const deadline = getReliefDeadline(taxYear);
  const isExpired = useToday() > deadline;

  return (
    <>
      <SectionHeader title="Claiming from HMRC" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={CalendarClock} tone={isExpired ? 'danger' : 'neutral'} />}
          title={`${isExpired ? 'Claims closed on' : 'Claim by'} ${formatDateWithYear(deadline)}`}
          subtitle={`HMRC allows ${RELIEF_CLAIM_PERIOD_YEARS} years from the end of the tax year.`}
        />
        <ListRow
          leading={
            <IconTile icon={FileText} tone={isSelfAssessmentLikely ? 'warning' : 'neutral'} />
          }
          title={
            isSelfAssessmentLikely ? 'You may need Self Assessment' : 'Send your log with form P87'
          }
          subtitle={`From ${formatPence(SELF_ASSESSMENT_THRESHOLD_PENCE)} of relief, HMRC may ask for Self Assessment instead of a P87.`}
        />
      </RowGroup>
    </>
  );
}
