import { Mutex } from 'async-mutex';

const PRINT_TIMEOUT_MS = 120_000;

const printMutex = new Mutex();

/**
 * expo-print never settles when the system ends the WebView's process. Without a timeout, that job
 * would hold printMutex until the app restarts.
 */
function addTimeout<Result>(job: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`Print job exceeded timeoutMs=${PRINT_TIMEOUT_MS}`)),
      PRINT_TIMEOUT_MS,
    );

    job.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}

/** Runs jobs in series. Each one holds a WebView, and concurrent jobs can exhaust memory. */
export function enqueuePrintJob<Result>(startJob: () => Promise<Result>): Promise<Result> {
  return printMutex.runExclusive(() => addTimeout(startJob()));
}
