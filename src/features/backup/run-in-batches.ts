const BATCH_SIZE = 25;

/** A batch settles before its first failure is thrown, so that clean-up never races an operation. */
export async function runInBatches<Item>(
  items: readonly Item[],
  runOperation: (item: Item) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const operations = items.slice(offset, offset + BATCH_SIZE).map((item) => runOperation(item));

    await Promise.allSettled(operations);
    await Promise.all(operations);
  }
}
