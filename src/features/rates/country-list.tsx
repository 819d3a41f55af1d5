import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ScreenScrollView, useBottomPadding } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { type ListSection, SectionList } from '@/components/ui/section-list';
import { RowsSkeleton } from '@/components/ui/skeleton';
import type { CalendarDate } from '@/lib/calendar-date';

import { type Country, findCountry, listCountriesByName } from './countries';
import { CountryRow } from './country-row';
import { searchCountries } from './country-search';
import { type CountryListData, useCountryListData } from './hooks';
import { findDailyRate } from './rate-lookup';

type CountryListProps = {
  /** The date for which each country's rate is shown. */
  date: CalendarDate;
  /** Shown above the rows while the search field is empty. */
  header?: ReactElement;
  isSearchFocused?: boolean;
  onSelect: (countryCode: string) => void;
};

type CountryResultsProps = CountryListProps & CountryListData & { searchText: string };

function buildSections(searchText: string, userCountryCodes: string[]): ListSection<Country>[] {
  if (searchText !== '') {
    return [{ key: 'matches', rows: searchCountries(searchText) }];
  }

  const userCountries = userCountryCodes.flatMap((countryCode) => findCountry(countryCode) ?? []);

  return [
    { key: 'user', header: { title: 'Your countries' }, rows: userCountries },
    { key: 'all', header: { title: 'All countries' }, rows: listCountriesByName() },
  ];
}

function CountryResults({
  catalog,
  userCountryCodes,
  searchText,
  date,
  header,
  onSelect,
}: CountryResultsProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const sections = useMemo(
    () => buildSections(searchText, userCountryCodes),
    [searchText, userCountryCodes],
  );

  return (
    <SectionList
      sections={sections}
      scrollResetKey={searchText}
      getRowKey={(country) => country.code}
      renderRow={(country) => (
        <CountryRow
          country={country}
          rate={findDailyRate(catalog, country.code, date)}
          onSelect={onSelect}
        />
      )}
      header={searchText === '' ? header : undefined}
      emptyState={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No country found"
          message="Try its name, capital or country code."
        />
      }
      bottomPadding={bottomPadding}
    />
  );
}

/** The searchable list of countries and rates, for the lookup screen and the event form. */
export function CountryList(props: CountryListProps): ReactElement {
  const query = useCountryListData();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <View className="px-4 pb-3">
        <SearchField
          label="Search countries"
          value={searchText}
          onChangeText={setSearchText}
          autoFocus={props.isSearchFocused}
        />
      </View>

      {query.data ? (
        <CountryResults {...props} {...query.data} searchText={searchText.trim()} />
      ) : (
        <ScreenScrollView>
          {query.isError ? (
            <ErrorState title="Couldn’t load the rates" onRetry={query.refetch} />
          ) : (
            <RowsSkeleton rowCount={8} />
          )}
        </ScreenScrollView>
      )}
    </>
  );
}
