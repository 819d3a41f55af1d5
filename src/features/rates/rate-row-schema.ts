import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';

import { amountSchema } from '@/lib/amount-schema';
import { toCalendarDate } from '@/lib/calendar-date';
import type { AllowanceRateRecord } from '@/lib/database/schema/rates';

import { findCountry, UK_COUNTRY_CODE } from './countries';

/** Day-first and month-first numeric dates are absent: 01/04/2025 could be either. */
const DATE_PATTERNS = ['yyyy-M-d', 'yyyy/M/d', 'd MMMM yyyy', 'd-MMM-yyyy', 'MMMM d, yyyy'];

const MIDNIGHT_SUFFIX_PATTERN = /[T ]00:00(:00(\.0+)?)?Z?$/;

/** A spreadsheet holds 15 significant digits. Further digits are floating-point error. */
const SPREADSHEET_PRECISION = 15;

function normalizeCountryCode(code: string): string {
  return code === 'UK' ? UK_COUNTRY_CODE : code;
}

function normalizeDate(text: string): string | null {
  const dateText = text.replace(MIDNIGHT_SUFFIX_PATTERN, '');
  const hasFourDigitYear = /\d{4}/.test(dateText);
  const date = DATE_PATTERNS.map((pattern) => parse(dateText, pattern, 0)).find(isValid);

  return date && hasFourDigitYear ? toCalendarDate(date) : null;
}

function getRateLabel(source: unknown, countryCode: string): AllowanceRateRecord['rateLabel'] {
  const normalizedSource = typeof source === 'string' ? source.trim().toLowerCase() : null;
  if (normalizedSource === 'estimate') {
    return 'estimate';
  }

  // JSP 752 prints only the UK limit, so no other row can carry its label.
  return normalizedSource === 'jsp752' && countryCode === UK_COUNTRY_CODE ? 'jsp752' : 'imported';
}

const numberAsTextSchema = z
  .number()
  .transform((value) => String(Number(value.toPrecision(SPREADSHEET_PRECISION))));

/** Converts one row of a rate file to a table record. Unknown keys are ignored. */
export const rateRowSchema = z
  .object({
    countryCode: z
      .string()
      .trim()
      .toUpperCase()
      .transform(normalizeCountryCode)
      .refine(findCountry),
    countryName: z.string().trim().min(1),
    dailyRate: z.union([z.string(), numberAsTextSchema]).pipe(amountSchema),
    effectiveFrom: z.union([
      z.iso.date(),
      z.string().trim().transform(normalizeDate).pipe(z.iso.date()),
    ]),
    source: z.unknown().optional(),
    referenceCity: z.string().trim().nullish(),
  })
  .transform(({ dailyRate, source, referenceCity, ...row }): AllowanceRateRecord => ({
    ...row,
    dailyRatePence: dailyRate,
    rateLabel: getRateLabel(source, row.countryCode),
    referenceCity: referenceCity || null,
  }));
