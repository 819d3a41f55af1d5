import { getReceiptUri } from '@/lib/receipt-uri';
import { buildClaim, buildEvent, buildReaderSettings, buildReceipt } from '@dev/seed/factories';
import { buildCompletion, installNodeFetch, startProviderServer } from '@test/provider-server';
import { createTestServices } from '@test/services';

import { createHttpReceiptReader } from './http-reader';
import { readReceipt } from './read-receipt';

let server;

/** An app with one receipt, whose real reader points at the loopback server. */
async function createServices(settings = {}, secrets: object = { apiKey: 'test-key' }) {
  const services = await createTestServices({
    events: [buildEvent({ id: 'event' })],
    claims: [buildClaim({ id: 'claim', eventId: 'event' })],
    receipts: [buildReceipt({ claimId: 'claim', fileName: 'receipt.jpg' })],
    readerSettings: [buildReaderSettings({ endpoint: server.endpoint, ...settings })],
    ...secrets,
  });

  return { ...services, createReceiptReader: createHttpReceiptReader };
}

function readStoredReceipt(services, fileName = 'receipt.jpg') {
  return readReceipt(services, getReceiptUri(services.fileStore, fileName));
}

beforeAll(installNodeFetch);

beforeEach(async () => {
  server = await startProviderServer();
  server.setResponse(200, buildCompletion('{"total": 19.99, "currency": "GBP"}'));
});

afterEach(() => server.close());

it('returns the total in hundredths', async () => {
  const result = await readStoredReceipt(await createServices());

  expect(result).toEqual({
    aiState: 'done',
    aiTotalHundredths: 1999,
    aiCurrency: 'GBP',
    aiFailureReason: null,
  });
});

it('sends the image, the model, the key and nothing else of the user’s', async () => {
  await readStoredReceipt(await createServices());

  const requests = server.requests.map((request) => ({
    ...request,
    body: JSON.parse(request.body),
  }));
  const expectedContent = [
    {
      type: 'text',
      text: 'Read this receipt. Reply with only a JSON object with two keys: "total", the final amount paid as a number, and "currency", its ISO 4217 code. Use null for a value that you cannot read.',
    },
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/cmVjZWlwdC5qcGf/2Q==' } },
  ];
  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/v1/chat/completions',
      headers: {
        accept: 'application/json, text/plain, */*',
        'accept-encoding': expect.stringMatching(/^gzip, deflate/),
        'accept-language': '*',
        authorization: 'Bearer test-key',
        connection: 'keep-alive',
        'content-length': expect.stringMatching(/^\d+$/),
        'content-type': 'application/json',
        host: expect.stringMatching(/^127\.0\.0\.1:\d+$/),
        'sec-fetch-mode': 'cors',
        'user-agent': expect.stringMatching(/^axios\/[\d.]+$/),
      },
      body: { model: 'vision-model', messages: [{ role: 'user', content: expectedContent }] },
    },
  ]);
});

it.each([
  ['AI reading is off', { aiEnabled: false, aiConsentAt: null }, { apiKey: 'test-key' }],
  ['no key is stored', {}, {}],
  ['no model is set', { model: '' }, { apiKey: 'test-key' }],
])('sends no request when %s', async (_title, settings, secrets) => {
  const result = await readStoredReceipt(await createServices(settings, secrets));

  expect(result.aiState).toBe('none');
  expect(server.requests).toEqual([]);
});

it('fails without a request when the device is offline', async () => {
  const services = await createServices();
  services.connectivity.isOffline.mockResolvedValue(true);

  const result = await readStoredReceipt(services);

  expect(result).toMatchObject({ aiState: 'failed', aiFailureReason: 'offline' });
  expect(server.requests).toEqual([]);
});

it('fails as unauthorized when the secure store rejects', async () => {
  const services = await createServices();
  services.secretStore.getApiKey = () => Promise.reject(new Error('Keystore failure'));

  const result = await readStoredReceipt(services);

  expect(result).toMatchObject({ aiState: 'failed', aiFailureReason: 'unauthorized' });
});

it('fails as unreadable when the image file is missing', async () => {
  const result = await readStoredReceipt(await createServices(), 'missing.jpg');

  expect(result).toMatchObject({ aiState: 'failed', aiFailureReason: 'unreadable' });
});
