import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { pMapIterable } from 'p-map';
import { Piscina } from 'piscina';
import { prepareRows, type PreparedRows, type RowBatch } from './prepare-rows.ts';

/** Starting the threads takes about as long as preparing this many rows, so a smaller load starts none. */
export const MAIN_THREAD_ROW_COUNT = 5000;
/** One thread cannot read a file fast enough to feed more. */
const THREAD_COUNT = Math.min(availableParallelism(), 2);
const BATCHES_PER_THREAD = 4;
/** Gives the server's requests priority. Outside Linux it would lower that of the whole process. */
const NICE_INCREMENT = process.platform === 'linux' ? 10 : 0;

/** Prepares batches in parallel, and yields them in their original order. */
export async function* prepareBatches(
  batches: AsyncIterable<RowBatch>,
  workerPath = path.join(import.meta.dirname, 'prepare-rows.ts'),
): AsyncGenerator<PreparedRows> {
  await using pool = new Piscina<RowBatch, PreparedRows>({
    filename: workerPath,
    name: prepareRows.name,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: Infinity,
    concurrentTasksPerWorker: BATCHES_PER_THREAD,
    niceIncrement: NICE_INCREMENT,
  });
  // A thread that fails to start emits this event, and leaves its batches waiting until the pool is destroyed.
  let startError: unknown;
  pool.on('error', (error) => {
    startError ??= error;
    void pool.destroy();
  });

  const runOnMainThread = pLimit(1);
  const prepareBatch = (batch: RowBatch): Promise<PreparedRows> =>
    batch.offset < MAIN_THREAD_ROW_COUNT ? runOnMainThread(prepareRows, batch) : pool.run(batch);
  try {
    yield* pMapIterable(batches, prepareBatch, { concurrency: THREAD_COUNT * BATCHES_PER_THREAD });
  } catch (error) {
    throw startError ?? error;
  }
}
