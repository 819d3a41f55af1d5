import { z } from 'zod';

import { endpointSchema } from '../endpoint';

const MAX_MODEL_LENGTH = 200;

/** Some iOS releases refuse a secure store value above 2,048 bytes. */
const MAX_API_KEY_LENGTH = 2000;

/** Blank text gives null, which keeps the stored key. */
const apiKeySchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/^Bearer\s+/i, ''))
  .max(MAX_API_KEY_LENGTH, `A key can have up to ${MAX_API_KEY_LENGTH} characters`)
  .regex(/^[!-~]*$/, 'This has a space or an unusual character in it. Paste the key again.')
  .transform((apiKey) => (apiKey === '' ? null : apiKey));

export const providerSchema = z.object({
  endpoint: endpointSchema,
  model: z
    .string()
    .trim()
    .min(1, 'Enter the name of a model that reads images')
    .max(MAX_MODEL_LENGTH, `Use ${MAX_MODEL_LENGTH} characters or fewer`),
  apiKey: apiKeySchema,
});

export type ProviderValues = z.input<typeof providerSchema>;

export type ProviderInput = z.output<typeof providerSchema>;
