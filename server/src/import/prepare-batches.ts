import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pMapIterable } from 'p-map';
import { Piscina } from 'piscina';
import { prepareRows, type PreparedRows, type RowBatch } from './prepare-rows.ts';

/** Starting the threads takes about as long as preparing this many rows, so a smaller load starts none. */
export const MAIN_THREAD_ROW_COUNT = 5000;
/** One thread cannot read a file fast enough to feed more. */
const THREAD_COUNT = Math.min(availableParallelism(), 2);
const BATCHES_PER_THREAD = 4;
/** Lowers the threads' priority below that of the server's requests. */
const NICE_INCREMENT = 10;

/** Prepares batches in parallel, and yields them in their original order. */
export async function* prepareBatches(batches: AsyncIterable<RowBatch>): AsyncGenerator<PreparedRows> {
  await using pool = new Piscina<RowBatch, PreparedRows>({
    filename: path.join(import.meta.dirname, 'prepare-rows.ts'),
    name: prepareRows.name,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: Infinity,
    concurrentTasksPerWorker: BATCHES_PER_THREAD,
    niceIncrement: NICE_INCREMENT,
  });
  yield* pMapIterable(
    batches,
    (batch) => (batch.offset < MAIN_THREAD_ROW_COUNT ? prepareRows(batch) : pool.run(batch)),
    { concurrency: THREAD_COUNT * BATCHES_PER_THREAD },
  );
}
