import type { JourneyRecord } from '@/lib/database/schema/journeys';

/** Captures the outward code and the inward code. */
const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;

/** " sp97ab" gives "SP9 7AB". Returns null unless the text is a complete UK postcode. */
export function parsePostcode(text: string): string | null {
  const match = POSTCODE_PATTERN.exec(text.replace(/\s/g, '').toUpperCase());

  return match && `${match[1]} ${match[2]}`;
}

/** Since 14 October 2024, a P87 log needs the start and end postcodes of each journey. */
export function hasMissingPostcode(
  journey: Pick<JourneyRecord, 'startPostcode' | 'endPostcode'>,
): boolean {
  return journey.startPostcode === null || journey.endPostcode === null;
}
