import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { getMapPoints, searchProperties } from '@aste/domain/api/search';
import { SORTS } from '@aste/domain/search';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeCursor } from '../../src/search/cursor.ts';
import { createTestContext } from '../support/test-context.ts';
import { createFuzzContext } from './fuzz-context.ts';
import { generateFieldMutations, generateMutations, sendRequest } from './generate-requests.ts';

const STACK_FRAME = /\.[jt]s:\d+|node_modules/;
/** With the id of an existing row, these answer 409 before they store anything. */
const CREATE_OPERATION = /^PUT .*\/(lots|contact_requests)\/{id}$/;

/** Yields every bad variant of a request, and last the request itself. */
function* generateVariants({ parameters, body }) {
  for (const mutation of generateFieldMutations(parameters)) yield { parameters: mutation, body };
  if (body) for (const mutation of generateMutations(body)) yield { parameters, body: mutation };
  if (body) yield { parameters, body: 'x'.repeat(70_000) };
  yield { parameters, body };
}

/** Sends the variants of `validRequest` in the role that the operation needs, and returns whether any succeeded. */
async function fuzzOperation({ url, lot, headersByAccess, readLot }, operation, validRequest) {
  const name = `${operation.method} ${operation.path}`;
  const [access = 'public'] = operation.security.flatMap(Object.keys);
  const { parameters, body } = validRequest;
  const failures = [];
  let hasSucceeded = false;

  async function checkRequest(request, headers) {
    const { status, text } = await sendRequest(url, operation, request, headers);
    if (status >= 500 || STACK_FRAME.test(text))
      failures.push(`${inspect(request, { depth: 5, maxStringLength: 40, maxArrayLength: 5 })} returned ${text}`);
    return status;
  }

  /** Keeps the next variants from being refused as repeats of one that was stored. */
  async function renewIdentifiers() {
    if (CREATE_OPERATION.test(name)) parameters.id = randomUUID();
    if (parameters.reply_id) parameters.reply_id = randomUUID();
    if (body?.version) body.version = (await readLot(lot.id)).version;
  }

  await renewIdentifiers();
  for (const request of generateVariants(validRequest)) {
    if ((await checkRequest(request, headersByAccess[access])) >= 300) continue;
    hasSucceeded = true;
    await renewIdentifiers();
  }
  // Access is checked before input, so one request stands for all in the other roles.
  for (const headers of Object.values(headersByAccess)) await checkRequest(validRequest, headers);
  expect.soft(failures, name).toEqual([]);
  return hasSucceeded;
}

function classifyOperation({ method, path }) {
  if (path.endsWith('/logout')) return 'signOuts';
  return method === 'DELETE' ? 'deletions' : 'others';
}

test('no bad request to any documented route, in any role, gives a server error or a stack trace', async () => {
  const context = await createFuzzContext();
  const { operations, buildRequest } = context;
  const { others, deletions, signOuts } = Object.groupBy(operations, classifyOperation);
  const results = [];

  for (const operation of others) results.push(await fuzzOperation(context, operation, await buildRequest(operation)));
  // These remove what buildRequest reads, so their requests are built first.
  const finalOperations = [...deletions, ...signOuts];
  const finalRequests = await Promise.all(finalOperations.map(buildRequest));
  for (const [index, operation] of finalOperations.entries()) {
    results.push(await fuzzOperation(context, operation, finalRequests[index]));
  }

  // Shows that the requests reach the handlers. The rest need a secret, or a state that an earlier request ended.
  expect(results.filter(Boolean).length / operations.length).toBeGreaterThan(0.75);
}, 600_000);

test('no forged cursor gives a server error', async () => {
  const { addLot, send } = await createTestContext();
  await addLot();
  const number = fc.constantFrom(0, 5e-324, 0.5, 1, 2 ** 31, 1.8e12, 1e14);
  const cursors = fc.record({
    sort: fc.constantFrom(...SORTS),
    startedAt: number,
    total: number,
    segment: fc.constantFrom('upcoming', 'past'),
    key: fc.option(number),
    id: fc.uuid(),
  });

  await fc.assert(
    fc.asyncProperty(cursors, fc.boolean(), async (cursor, show_past) => {
      const body = { cursor: encodeCursor(cursor), sort: cursor.sort, filters: { show_past } };
      expect([200, 400]).toContain((await send(searchProperties, { body })).status);
    }),
    { numRuns: 200 },
  );
});

test('no degenerate polygon or box gives a server error', async () => {
  const { addLot, send } = await createTestContext();
  await addLot({ lng: 9, lat: 45 });
  const point = fc.tuple(fc.constantFrom(9, 9 + 1e-14, 9.5, 10), fc.constantFrom(45, 45 + 1e-14, 45.5, 46));
  const corner = fc.oneof(point, fc.constantFrom([-180, -90], [180, 90]));

  await fc.assert(
    fc.asyncProperty(fc.array(point, { minLength: 3, maxLength: 5 }), corner, corner, async (polygon, from, to) => {
      expect([200, 400]).toContain((await send(getMapPoints, { body: { polygon, bbox: [...from, ...to] } })).status);
    }),
    { numRuns: 200 },
  );
});
