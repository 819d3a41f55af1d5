import axios, { isAxiosError } from 'axios';

import type { AiFailureReason } from '@/lib/database/schema/receipts';
import type { ReceiptReader, ReceiptReaderOptions } from '@/lib/services/types';

import { getCompletionsUrl } from './endpoint';
import { ReaderError } from './reader-error';
import { parseReaderResponse } from './reader-response';

const TIMEOUT_MS = 20_000;

const INSTRUCTION =
  'Read this receipt. Reply with only a JSON object with two keys: "total", the final amount paid as a number, and "currency", its ISO 4217 code. Use null for a value that you cannot read.';

const FAILURE_REASON_BY_STATUS: Record<number, AiFailureReason> = {
  // At least one provider answers an invalid key with 400.
  400: 'unauthorized',
  401: 'unauthorized',
  402: 'paymentRequired',
  403: 'unauthorized',
  404: 'notFound',
  408: 'timeout',
  429: 'rateLimited',
};

/** Some provider rejects each of temperature, a token limit and response_format, so none is sent. */
function buildRequestBody(model: string, imageBase64: string): object {
  const content = [
    { type: 'text', text: INSTRUCTION },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${imageBase64}` } },
  ];

  return { model, messages: [{ role: 'user', content }] };
}

function getFailureReason(error: unknown): AiFailureReason {
  if (!isAxiosError(error) || error.response === undefined) {
    return 'unreachable';
  }

  return FAILURE_REASON_BY_STATUS[error.response.status] ?? 'providerError';
}

async function postRequest(
  { endpoint, apiKey }: ReceiptReaderOptions,
  requestBody: object,
  signal: AbortSignal,
): Promise<unknown> {
  try {
    const response = await axios.post<unknown>(getCompletionsUrl(endpoint), requestBody, {
      headers: { Authorization: `Bearer ${apiKey}` },
      signal,
      // The default adapter follows redirects, which would send the image to another address.
      adapter: 'fetch',
      fetchOptions: { redirect: 'error' },
    });
    return response.data;
  } catch (error) {
    throw new ReaderError(getFailureReason(error));
  }
}

/**
 * axios's own timeout is only an idle timeout on iOS. The timer also rejects, because on Android
 * expo/fetch does not settle a response that is aborted while its body is being read.
 */
function runWithTimeout(sendRequest: (signal: AbortSignal) => Promise<unknown>): Promise<unknown> {
  const abortController = new AbortController();

  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new ReaderError('timeout'));
      abortController.abort();
    }, TIMEOUT_MS);

    void sendRequest(abortController.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Reads receipts through a provider that serves the chat completions format. */
export function createHttpReceiptReader(options: ReceiptReaderOptions): ReceiptReader {
  return {
    async read(imageUri) {
      const imageBase64 = await options.fileStore.readBase64(imageUri);
      const requestBody = buildRequestBody(options.model, imageBase64);
      const responseBody = await runWithTimeout((signal) =>
        postRequest(options, requestBody, signal),
      );

      return parseReaderResponse(responseBody);
    },
  };
}
