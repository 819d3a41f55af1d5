import { runStartupTasks } from '@/features/app-shell/startup';
import { getReceiptUri } from '@/lib/receipt-uri';
import { getTemporaryUri } from '@/lib/temporary-files';
import { buildClaim, buildReaderSettings, buildReceipt } from '@dev/seed/factories';
import { createFflateArchiver } from '@dev/stand-ins/archiver';
import { createPopulatedServices, exportArchive, readStoredState } from '@test/backup/operations';
import { createTestDatabase } from '@test/database';
import { stubPickedFile } from '@test/pickers';
import { listReceiptFiles } from '@test/stored-files';

import { openBackup } from './open-backup';
import { restoreBackup } from './restore-backup';

jest.useFakeTimers();

const SYNCHRONOUS_MEMBERS = ['files', 'getDocumentUri', 'getCacheUri'];

let archive: Uint8Array;
let oldState;
let newState;
/** The name of each file operation and SQL statement of an uninterrupted restore. */
const stepNames: string[] = [];

const oldSeed = {
  events: [],
  journeys: [],
  vehicles: [],
  claims: [buildClaim({ id: 'old-claim' })],
  receipts: [
    buildReceipt({ claimId: 'old-claim', fileName: 'first.jpg' }),
    buildReceipt({ claimId: 'old-claim', fileName: 'old.jpg' }),
  ],
  readerSettings: [buildReaderSettings()],
};

/** The archive also has a first.jpg, with different bytes. */
async function createTarget() {
  const target = await createPopulatedServices(oldSeed);
  await target.fileStore.writeFile(getReceiptUri(target.fileStore, 'first.jpg'), 'old image');

  return target;
}

/** Awaits `beforeStep` before each file operation and SQL statement. */
async function restoreWithHook(target, beforeStep: (stepIndex: number, name: string) => unknown) {
  const pickedUri = await stubPickedFile(target, archive);
  let stepCount = 0;

  const fileStore = { ...target.fileStore };
  for (const name of Object.keys(fileStore).filter((key) => !SYNCHRONOUS_MEMBERS.includes(key))) {
    fileStore[name] = async (...parameters) => {
      await beforeStep(stepCount++, name);
      return target.fileStore[name](...parameters);
    };
  }
  target.database.beforeStatement.mockImplementation(async (sql) => beforeStep(stepCount++, sql));

  const services = { ...target, fileStore, archiver: createFflateArchiver(fileStore) };
  await restoreBackup(services, await openBackup(services, pickedUri, jest.fn()), jest.fn());
}

async function failRestoreAtStep(target, failingIndex: number) {
  const restore = restoreWithHook(target, (stepIndex) => {
    if (stepIndex === failingIndex) {
      throw new Error(`Injected failure: stepIndex=${stepIndex}`);
    }
  });
  const [{ status }] = await Promise.allSettled([restore]);

  return status;
}

/** No step from `killIndex` onwards runs, not even a `catch` or `finally` block's. */
async function killRestoreAtStep(target, killIndex: number) {
  await new Promise((onKilled) => {
    void restoreWithHook(target, (stepIndex) =>
      stepIndex < killIndex ? undefined : new Promise(() => onKilled(undefined)),
    );
  });

  const { connection } = target.database;
  if (connection.inTransaction) {
    connection.exec('ROLLBACK');
  }

  return { ...target, database: createTestDatabase(connection) };
}

/** Start-up removes unreferenced files on a timer. */
async function restartApp(services) {
  await runStartupTasks(services);
  await jest.runAllTimersAsync();
}

function listTemporaryFiles({ fileStore }) {
  return fileStore.listFilePaths(getTemporaryUri(fileStore));
}

function splitStepIndexes() {
  const stepIndexes = [...stepNames.keys()];
  const committedIndex = stepNames.indexOf('COMMIT') + 1;

  return {
    uncommitted: stepIndexes.slice(0, committedIndex),
    committed: stepIndexes.slice(committedIndex),
  };
}

beforeAll(async () => {
  archive = await exportArchive(await createPopulatedServices());

  const target = await createTarget();
  oldState = readStoredState(target);
  await restoreWithHook(target, (_, name) => stepNames.push(name));
  newState = readStoredState(target);
});

it('intercepts both file operations and SQL statements', () => {
  expect(stepNames).toEqual(
    expect.arrayContaining(['writeFile', 'moveFile', 'COMMIT', 'deleteFile']),
  );
});

it('rejects and keeps only the old records and images when a step up to the commit fails', async () => {
  for (const stepIndex of splitStepIndexes().uncommitted) {
    const target = await createTarget();

    const status = await failRestoreAtStep(target, stepIndex);

    expect(status).toBe('rejected');
    expect(readStoredState(target)).toEqual(oldState);
    expect(await listReceiptFiles(target)).toEqual(['first.jpg', 'old.jpg']);
  }
});

it('succeeds with the new records and images when a step after the commit fails', async () => {
  for (const stepIndex of splitStepIndexes().committed) {
    const target = await createTarget();

    const status = await failRestoreAtStep(target, stepIndex);

    expect(status).toBe('fulfilled');
    expect(readStoredState(target)).toEqual(newState);
  }
});

it('restarts with the old records and images after a kill at any step up to the commit', async () => {
  for (const stepIndex of splitStepIndexes().uncommitted) {
    const services = await killRestoreAtStep(await createTarget(), stepIndex);

    await restartApp(services);

    expect(readStoredState(services)).toEqual(oldState);
    expect(await listReceiptFiles(services)).toHaveLength(2);
    expect(await listTemporaryFiles(services)).toEqual([]);
  }
});

it('restarts with the new records and images after a kill at any step after the commit', async () => {
  for (const stepIndex of splitStepIndexes().committed) {
    const services = await killRestoreAtStep(await createTarget(), stepIndex);

    await restartApp(services);

    expect(readStoredState(services)).toEqual(newState);
    expect(await listReceiptFiles(services)).toHaveLength(2);
    expect(await listTemporaryFiles(services)).toEqual([]);
  }
});
