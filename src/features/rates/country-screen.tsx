import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RecordLoader } from '@/components/ui/record-loader';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { CardSkeleton } from '@/components/ui/skeleton';
import type { AllowanceRateRecord } from '@/lib/database/schema/rates';
import { formatDateWithYear } from '@/lib/date-format';
import { formatPence } from '@/lib/money';
import { useToday } from '@/lib/today';

import { CountryRateCard } from './country-rate-card';
import { type CountryRates, useCountryRates } from './hooks';
import { RateBadge } from './rate-badge';
import { findCustomRate, findNextTableRate, findTableRate } from './rate-lookup';
import { RemoveCustomRateRow } from './remove-custom-rate-row';

type TableRateRowProps = { title: string; leading: ReactElement; rate: AllowanceRateRecord };

function TableRateRow({ rate, ...rowProps }: TableRateRowProps): ReactElement {
  return (
    <ListRow
      subtitle={`${formatPence(rate.dailyRatePence)} from ${formatDateWithYear(rate.effectiveFrom)}`}
      trailing={<RateBadge rateLabel={rate.rateLabel} />}
      {...rowProps}
    />
  );
}

function CountryDetail({ catalog, country }: CountryRates): ReactElement {
  const today = useToday();
  const customRate = findCustomRate(catalog, country.code);
  const tableRate = findTableRate(catalog, country.code, today);
  const nextTableRate = findNextTableRate(catalog, country.code, today);

  return (
    <Screen>
      <StackHeader title={country.name} />
      <ScreenScrollView>
        <CountryRateCard catalog={catalog} country={country} />

        <SectionHeader title="Your unit’s rate" />
        <RowGroup>
          <ListRow
            title={customRate ? 'Change your rate' : 'Set your own rate'}
            subtitle="Used for new events here"
            leading={<IconTile icon={Pencil} tone="info" />}
            hasChevron
            onPress={() => router.navigate(`/rates/${country.code}/custom-rate`)}
          />
          {customRate && <RemoveCustomRateRow customRate={customRate} />}
        </RowGroup>

        <SectionHeader title="For guidance only" />
        <RowGroup>
          {customRate && tableRate && (
            <TableRateRow
              title="In the rate table"
              leading={<IconTile icon={Table2} />}
              rate={tableRate}
            />
          )}
          {nextTableRate && (
            <TableRateRow
              title="Next table rate"
              leading={<IconTile icon={CalendarClock} />}
              rate={nextTableRate}
            />
          )}
          <ListRow
            title="How the allowance works"
            leading={<IconTile icon={BookOpen} />}
            hasChevron
            onPress={() => router.navigate('/rates/guide')}
          />
        </RowGroup>
      </ScreenScrollView>

      <ScreenFooter>
        <Button
          label="Create event here"
          icon={Plus}
          onPress={() => router.navigate(`/events/new?countryCode=${country.code}`)}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function CountryScreen(): ReactElement {
  const { countryCode } = useLocalSearchParams<{ countryCode: string }>();
  const query = useCountryRates(countryCode);

  return (
    <RecordLoader query={query} title="Daily rate" recordName="country" skeleton={<CardSkeleton />}>
      {(countryRates) => <CountryDetail {...countryRates} />}
    </RecordLoader>
  );
}
