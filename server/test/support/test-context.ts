import { onTestFinished } from 'vitest';
import { startTestServer } from './test-server.ts';

/** Starts a server for the current test. Its clock stands at 15 February 2027, 09:00 in Rome, until `setTime` moves it. */
export async function createTestContext(overrides = {}) {
  let currentTime = new Date('2027-02-15T08:00:00Z');
  const server = await startTestServer({ now: () => currentTime, ...overrides });
  onTestFinished(server.stop);
  return {
    ...server,
    setTime(instant) {
      currentTime = new Date(instant);
    },
  };
}
