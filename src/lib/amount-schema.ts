import { z } from 'zod';

import { MAX_AMOUNT_PENCE } from '@/config/limits';

import { formatPence, parsePence } from './money';

const penceSchema = z
  .number('Type pounds and pence, like 12.50 or 1234.00')
  .positive('Enter an amount above £0.00')
  .max(MAX_AMOUNT_PENCE, `Enter no more than ${formatPence(MAX_AMOUNT_PENCE)}`);

/** Converts typed pounds to pence within the permitted range. */
export const amountSchema = z
  .string()
  .trim()
  .min(1, 'Enter an amount')
  .transform(parsePence)
  .pipe(penceSchema);

/** As amountSchema, except that blank text gives null. */
export const optionalAmountSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : text))
  .pipe(amountSchema.nullable());
