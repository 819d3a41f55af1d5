import type { JourneyRecord } from '@/lib/database/schema/journeys';

import { parsePostcode } from '../postcode';

const MAX_SUGGESTION_COUNT = 6;

export type JourneyRoute = Pick<
  JourneyRecord,
  'fromLocation' | 'startPostcode' | 'toLocation' | 'endPostcode'
>;

export type KnownRoute = JourneyRoute & { distanceTenthsOfMile: number };

/** Holds stored values or the form's unvalidated text. */
export type JourneyLocation = { name: string; postcode: string | null };

export function reverseRoute<Route extends JourneyRoute>(route: Route): Route {
  return {
    ...route,
    fromLocation: route.toLocation,
    startPostcode: route.endPostcode,
    toLocation: route.fromLocation,
    endPostcode: route.startPostcode,
  };
}

function getStart(route: JourneyRoute): JourneyLocation {
  return { name: route.fromLocation, postcode: route.startPostcode };
}

function getEnd(route: JourneyRoute): JourneyLocation {
  return { name: route.toLocation, postcode: route.endPostcode };
}

function normalizeText(text: string | null): string {
  return (text ?? '').replace(/\s/g, '').toLowerCase();
}

/** Locations with one name differ only when each has a complete postcode and those differ. */
function isSameLocation(first: JourneyLocation, second: JourneyLocation): boolean {
  if (normalizeText(first.name) !== normalizeText(second.name)) {
    return false;
  }

  const firstPostcode = parsePostcode(first.postcode ?? '');
  const secondPostcode = parsePostcode(second.postcode ?? '');
  return firstPostcode === null || secondPostcode === null || firstPostcode === secondPostcode;
}

function findKnownRoute(
  knownRoutes: readonly KnownRoute[],
  route: JourneyRoute,
): KnownRoute | undefined {
  return knownRoutes.find(
    (knownRoute) =>
      isSameLocation(getStart(knownRoute), getStart(route)) &&
      isSameLocation(getEnd(knownRoute), getEnd(route)),
  );
}

/** The distance of the first match in `knownRoutes`, or else of the first match in reverse. */
export function findKnownDistance(
  knownRoutes: readonly KnownRoute[],
  route: JourneyRoute,
): number | null {
  const match =
    findKnownRoute(knownRoutes, route) ?? findKnownRoute(knownRoutes, reverseRoute(route));

  return match?.distanceTenthsOfMile ?? null;
}

/** Each location once, in route order. A name appears without a postcode only if it never had one. */
export function listKnownLocations(knownRoutes: readonly JourneyRoute[]): JourneyLocation[] {
  const locations = knownRoutes.flatMap((route) => [getStart(route), getEnd(route)]);
  const namesWithPostcode = new Set(
    locations.filter(({ postcode }) => postcode !== null).map(({ name }) => normalizeText(name)),
  );

  const locationsByKey = new Map<string, JourneyLocation>();
  for (const location of locations) {
    const name = normalizeText(location.name);
    const key = `${name} ${location.postcode}`;
    const isSuperseded = location.postcode === null && namesWithPostcode.has(name);
    if (!isSuperseded && !locationsByKey.has(key)) {
      locationsByKey.set(key, location);
    }
  }

  return [...locationsByKey.values()];
}

/** The known locations whose name or postcode contains the typed name, until one is fully entered. */
export function suggestLocations(
  knownLocations: readonly JourneyLocation[],
  typedLocation: JourneyLocation,
  oppositeLocation: JourneyLocation,
): JourneyLocation[] {
  const searchText = normalizeText(typedLocation.name);
  const hasTypedPostcode = normalizeText(typedLocation.postcode) !== '';
  const matches = knownLocations.filter(({ name, postcode }) =>
    [name, postcode].some((text) => normalizeText(text).includes(searchText)),
  );

  const isComplete = matches.some(
    ({ name, postcode }) =>
      normalizeText(name) === searchText && (hasTypedPostcode || postcode === null),
  );
  if (isComplete) {
    return [];
  }

  return matches
    .filter((location) => !isSameLocation(location, oppositeLocation))
    .slice(0, MAX_SUGGESTION_COUNT);
}
