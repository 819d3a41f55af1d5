import type { ClaimStatus } from '@/lib/claim-status';
import { parseScaledInteger } from '@/lib/decimal';
import { parsePence } from '@/lib/money';

const PENCE_SUFFIX_PATTERN = /(pence|p)$/i;

export type MmaJourney = { distanceTenthsOfMile: number; mmaPencePer100Miles: number };

export type MmaTotals = { mmaPenceByStatus: Record<ClaimStatus, number>; unpaidMmaPence: number };

/** JSP 752 para 06.0415: MMA is paid on whole miles, and a half rounds up. */
export function getPayableMiles(distanceTenthsOfMile: number): number {
  return Math.round(distanceTenthsOfMile / 10);
}

/** The Motor Mileage Allowance for one journey, rounded half up to a penny. */
export function calculateMmaPence({
  distanceTenthsOfMile,
  mmaPencePer100Miles,
}: MmaJourney): number {
  return Math.round((getPayableMiles(distanceTenthsOfMile) * mmaPencePer100Miles) / 100);
}

export function calculateMmaTotals(
  journeyGroups: readonly (MmaJourney & { status: ClaimStatus; journeyCount: number })[],
): MmaTotals {
  const mmaPenceByStatus = { draft: 0, submitted: 0, paid: 0 };
  for (const group of journeyGroups) {
    mmaPenceByStatus[group.status] += calculateMmaPence(group) * group.journeyCount;
  }

  return { mmaPenceByStatus, unpaidMmaPence: mmaPenceByStatus.draft + mmaPenceByStatus.submitted };
}

/** Parses a typed rate a mile: "18.75p" gives 1875 and "£0.25" gives 2500. Null if unreadable. */
export function parseMmaRate(text: string): number | null {
  if (text.includes('£')) {
    const ratePence = parsePence(text);
    return ratePence === null ? null : ratePence * 100;
  }

  return parseScaledInteger(text.trim().replace(PENCE_SUFFIX_PATTERN, ''), 2);
}

/** 2500 gives "25p" and 1875 gives "18.75p". */
export function formatMmaRate(mmaPencePer100Miles: number): string {
  return `${mmaPencePer100Miles / 100}p`;
}
