import { getCountryDataList } from 'countries-list';

export const UK_COUNTRY_CODE = 'GB';

/** Names that service personnel use and that countries-list lacks. */
const ADDITIONAL_ALIASES: Record<string, string[]> = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
  CY: ['Akrotiri', 'Dhekelia'],
  FK: ['Falklands'],
  IO: ['BIOT'],
};

export type Country = {
  code: string;
  name: string;
  aliases: string[];
  capital: string;
  currency: string | undefined;
};

/** Removes accents, so that "Åland" sorts among the names that start with A. */
function getSortKey(country: Country): string {
  return country.name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export const COUNTRIES: Country[] = getCountryDataList().map((country) => ({
  code: country.iso2,
  name: country.name,
  aliases: [...(country.alias ?? []), ...(ADDITIONAL_ALIASES[country.iso2] ?? [])],
  capital: country.capital,
  currency: country.currency[0],
}));

const COUNTRIES_BY_CODE = new Map(COUNTRIES.map((country) => [country.code, country]));

export function findCountry(countryCode: string): Country | undefined {
  return COUNTRIES_BY_CODE.get(countryCode);
}

export function getCountryName(countryCode: string): string {
  return findCountry(countryCode)?.name ?? countryCode;
}

/** Compares precomputed keys, because localeCompare makes a native call per comparison on Hermes. */
export function listCountriesByName(): Country[] {
  return COUNTRIES.map((country) => ({ country, sortKey: getSortKey(country) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ country }) => country);
}
