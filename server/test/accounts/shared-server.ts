import { beforeAll, beforeEach } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

/**
 * Starts one server for all the tests of a file, which keep apart by each adding its own user. The returned object is
 * filled before the first test, and each test starts at the same time as with createTestContext.
 */
export function shareTestServer(overrides) {
  let currentTime;
  const server = {
    setTime(instant) {
      currentTime = new Date(instant);
    },
  };
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ now: () => currentTime, ...overrides }));
    return server.stop;
  });
  beforeEach(() => server.setTime('2027-02-15T08:00:00Z'));
  return server;
}
