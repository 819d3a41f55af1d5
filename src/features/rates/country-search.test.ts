import { COUNTRIES } from './countries';
import { searchCountries } from './country-search';

it.each([
  ['uk', 'GB'],
  ['usa', 'US'],
  ['holland', 'NL'],
  ['turkey', 'TR'],
  ['falklands', 'FK'],
  ['diego garcia', 'IO'],
  ['germny', 'DE'],
  [' Norway ', 'NO'],
  ['curacao', 'CW'],
  ['tallinn', 'EE'],
  ['scotland', 'GB'],
  ['uae', 'AE'],
  ['ger', 'DE'],
  ['keyna', 'KE'],
])('for %j, ranks %s first', (searchText, expectedCode) => {
  expect(searchCountries(searchText)[0]?.code).toBe(expectedCode);
});

it.each(['name', 'code'])('ranks every country first for its own %s', (key) => {
  const misrankedCountries = COUNTRIES.filter(
    (country) => searchCountries(country[key])[0] !== country,
  );

  expect(misrankedCountries.map((country) => country[key])).toEqual([]);
});

it('finds nothing for unrelated text', () => {
  expect(searchCountries('zzqxw')).toEqual([]);
});
