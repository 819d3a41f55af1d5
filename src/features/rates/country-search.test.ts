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
])('puts the right country first for %j', (searchText, expectedCode) => {
  expect(searchCountries(searchText)[0]?.code).toBe(expectedCode);
});

it.each(['name', 'code'])('puts every country first for its own %s', (key) => {
  const misranked = COUNTRIES.filter((country) => searchCountries(country[key])[0] !== country);

  expect(misranked.map((country) => country[key])).toEqual([]);
});

it('finds nothing for unrelated text', () => {
  expect(searchCountries('zzqxw')).toEqual([]);
});
