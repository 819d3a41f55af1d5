import { enqueuePrintJob } from './print-queue';

jest.useFakeTimers();

function startStalledJob() {
  return new Promise(() => {});
}

afterEach(() => jest.runAllTimersAsync());

it('starts no job while another is running', async () => {
  const startSecondJob = jest.fn().mockResolvedValue('second.pdf');
  void Promise.allSettled([enqueuePrintJob(startStalledJob), enqueuePrintJob(startSecondJob)]);

  await jest.advanceTimersByTimeAsync(119_999);

  expect(startSecondJob).not.toHaveBeenCalled();
});

it.each([
  ['fails', () => Promise.reject(new Error('Injected failure')), 'Injected failure'],
  ['never settles', startStalledJob, 'Print job exceeded timeoutMs=120000'],
])('rejects a job that %s, and runs the next', async (_, startFirstJob, expectedMessage) => {
  const results = Promise.allSettled([
    enqueuePrintJob(startFirstJob),
    enqueuePrintJob(async () => 'second.pdf'),
  ]);

  await jest.runAllTimersAsync();

  expect(await results).toEqual([
    { status: 'rejected', reason: new Error(expectedMessage) },
    { status: 'fulfilled', value: 'second.pdf' },
  ]);
});
