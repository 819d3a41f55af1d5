import { z } from 'zod';

import { MAX_AMOUNT_PENCE } from '@/config/limits';
import { parseScaledInteger } from '@/lib/decimal';
import type { ReceiptReading } from '@/lib/services/types';

import { extractJsonObjects } from './json-objects';
import { ReaderError } from './reader-error';

/** Matches up to the last closing tag, as some providers omit the opening one, and an unclosed tag. */
const THINKING_PATTERN = /^[\s\S]*<\/think>|<think>[\s\S]*$/gi;

const errorBodySchema = z.object({ error: z.union([z.string().min(1), z.object({})]) });

const contentPartsSchema = z
  .array(z.object({ type: z.string(), text: z.string().catch('') }))
  .transform((parts) => parts.map((part) => (part.type === 'text' ? part.text : '')).join(''));

const choiceSchema = z
  .object({
    finish_reason: z.string().nullish(),
    message: z.object({
      content: z.union([z.string(), contentPartsSchema]),
      refusal: z.string().nullish(),
    }),
  })
  .refine((choice) => choice.finish_reason !== 'length' && !choice.message.refusal);

const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Converts a total in major units, as a number or a numeric string, to hundredths. */
const hundredthsSchema = z
  .union([
    z.number().transform((total) => Math.round(total * 100)),
    z.string().transform((text) => parseScaledInteger(text, 2)),
  ])
  .pipe(z.int().positive());

const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/)
  .nullable()
  .catch(null);

const readingSchema = z
  .object({ total: hundredthsSchema, currency: currencySchema })
  .refine(({ total, currency }) => currency !== 'GBP' || total <= MAX_AMOUNT_PENCE)
  .transform(({ total, currency }) => ({ total: total / 100, currency }));

function parseOrThrowUnreadable<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ReaderError('unreadable');
  }

  return result.data;
}

/** Extracts the reading from the body of a chat completion, or throws a ReaderError. */
export function parseReaderResponse(body: unknown): ReceiptReading {
  if (errorBodySchema.safeParse(body).success) {
    throw new ReaderError('providerError');
  }

  const [{ message }] = parseOrThrowUnreadable(completionSchema, body).choices;
  const [reading, ...otherReadings] = extractJsonObjects(
    message.content.replace(THINKING_PATTERN, ''),
  )
    .filter((candidate) => 'total' in candidate)
    .map((candidate) => parseOrThrowUnreadable(readingSchema, candidate));

  const isAmbiguous = otherReadings.some(
    ({ total, currency }) => total !== reading?.total || currency !== reading.currency,
  );
  if (reading === undefined || isAmbiguous) {
    throw new ReaderError('unreadable');
  }

  return reading;
}
