import { setImmediate } from 'node:timers/promises';

import { runInBatches } from './run-in-batches';

it('finishes the failed batch before it rejects, and starts no other', async () => {
  let completedCount = 0;

  const result = runInBatches([...Array(60).keys()], async (index) => {
    if (index === 0) {
      throw new Error('Injected failure');
    }
    await setImmediate();
    completedCount += 1;
  });

  await expect(result).rejects.toThrow('Injected failure');
  expect(completedCount).toBe(24);
});
