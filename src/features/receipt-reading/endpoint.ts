import { z } from 'zod';

const MAX_ENDPOINT_LENGTH = 300;

const COMPLETIONS_SUFFIX_PATTERN = /\/*(\/chat\/completions\/*)?$/;

/** An address without a scheme is taken as HTTPS. Returns null when `text` is not a URL. */
function parseUrl(text: string): URL | null {
  const address = text.trim();

  try {
    return new URL(/^(\w+:\/\/|https?[:/])/i.test(address) ? address : `https://${address}`);
  } catch {
    return null;
  }
}

const INVALID_ADDRESS_MESSAGE = 'Enter a web address, like https://api.example.com/v1';

const httpsUrlSchema = z
  .instanceof(URL, { error: INVALID_ADDRESS_MESSAGE })
  .refine((url) => url.protocol === 'https:', 'Use an address that starts with https://')
  .refine((url) => url.hostname.includes('.'), INVALID_ADDRESS_MESSAGE)
  // A key in the URL would be written to the database, and user info replaces the bearer header.
  .refine(
    (url) => url.username === '' && url.password === '' && url.search === '',
    'Leave out any sign-in details, and anything from “?” onwards',
  );

/** Converts a typed or pasted address to a base URL without a trailing slash. */
export const endpointSchema = z
  .string()
  .trim()
  .min(1, 'Enter your provider’s API address')
  .max(MAX_ENDPOINT_LENGTH, `Use ${MAX_ENDPOINT_LENGTH} characters or fewer`)
  .regex(/^\S*$/, INVALID_ADDRESS_MESSAGE)
  .transform(parseUrl)
  .pipe(httpsUrlSchema)
  .transform((url) => url.origin + url.pathname.replace(COMPLETIONS_SUFFIX_PATTERN, ''));

export function getCompletionsUrl(endpoint: string): string {
  return endpoint.replace(COMPLETIONS_SUFFIX_PATTERN, '/chat/completions');
}

export function isSameOrigin(firstEndpoint: string, secondEndpoint: string): boolean {
  return parseUrl(firstEndpoint)?.origin === parseUrl(secondEndpoint)?.origin;
}
