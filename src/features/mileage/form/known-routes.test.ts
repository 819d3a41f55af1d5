import { buildJourney } from '@dev/seed/factories';

import {
  findKnownDistance,
  listKnownLocations,
  reverseRoute,
  suggestLocations,
} from './known-routes';

const ROUTE = buildJourney({ vehicleId: 'car', distanceTenthsOfMile: 440 });

const TIDWORTH = { name: 'Tidworth', postcode: 'SP9 7AB' };
const BRIZE_NORTON = { name: 'Brize Norton', postcode: 'OX18 3LX' };
const OVERSEAS_SITE = { name: 'Mönchengladbach', postcode: null };
const KNOWN_LOCATIONS = [TIDWORTH, BRIZE_NORTON, OVERSEAS_SITE];
const BLANK_LOCATION = { name: '', postcode: '' };

describe('findKnownDistance', () => {
  it.each([
    ['the same route', 440, {}],
    ['the reverse route', 440, reverseRoute(ROUTE)],
    ['another case and spacing', 440, { toLocation: ' brize  norton', endPostcode: 'ox183lx' }],
    ['a blank or incomplete postcode', 440, { startPostcode: '', endPostcode: 'OX1' }],
    ['another postcode', null, { startPostcode: 'SP9 7AA' }],
    ['another destination', null, { toLocation: 'Brize' }],
  ])('for %s, returns %p', (_description, expected, overrides) => {
    expect(findKnownDistance([ROUTE], { ...ROUTE, ...overrides })).toBe(expected);
  });

  it('prefers the same direction to a newer journey in reverse', () => {
    const newerReturn = { ...reverseRoute(ROUTE), distanceTenthsOfMile: 460 };

    expect(findKnownDistance([newerReturn, ROUTE], ROUTE)).toBe(440);
  });
});

describe('listKnownLocations', () => {
  it('lists a location once, with the postcode that any journey gave it', () => {
    const routes = [{ ...ROUTE, endPostcode: null }, reverseRoute(ROUTE)];

    expect(listKnownLocations(routes)).toEqual([TIDWORTH, BRIZE_NORTON]);
  });

  it('keeps locations that share a name but not a postcode', () => {
    const route = { ...ROUTE, fromLocation: 'Home', toLocation: 'Home' };

    expect(listKnownLocations([route])).toEqual([
      { name: 'Home', postcode: 'SP9 7AB' },
      { name: 'Home', postcode: 'OX18 3LX' },
    ]);
  });
});

describe('suggestLocations', () => {
  it.each([
    ['', '', KNOWN_LOCATIONS],
    ['nort', '', [BRIZE_NORTON]],
    ['sp97', '', [TIDWORTH]],
    ['MÖN', '', [OVERSEAS_SITE]],
    ['%', '', []],
    ['Tidworth', '', [TIDWORTH]],
    ['Tidworth', 'SP9 7AB', []],
    ['Mönchengladbach', '', []],
  ])('filters for name=%p and postcode=%p', (name, postcode, expected) => {
    expect(suggestLocations(KNOWN_LOCATIONS, { name, postcode }, BLANK_LOCATION)).toEqual(expected);
  });

  it('omits the other end of the route', () => {
    const suggestions = suggestLocations(KNOWN_LOCATIONS, BLANK_LOCATION, TIDWORTH);

    expect(suggestions).toEqual([BRIZE_NORTON, OVERSEAS_SITE]);
  });
});
