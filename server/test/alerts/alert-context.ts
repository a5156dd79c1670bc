import { randomUUID } from 'node:crypto';
import { listSavedSearches, saveSearch } from '@aste/domain/api/saved-searches';
import { runAlerts } from '../../src/alerts/run-alerts.ts';
import { createTestContext } from '../support/test-context.ts';

export function extractLotIds(mail) {
  return [...mail.text.matchAll(/\/property\/(\S+)/g)].map((match) => match[1]);
}

/** Starts a server with one user. `collectAnnouncedIds` runs the alert job and returns the lots that its mail lists. */
export async function createAlertContext(userOptions) {
  const server = await createTestContext();
  const user = await server.addUser(userOptions);
  const runJob = (overrides) => runAlerts({ ...server.services, ...overrides }, 0);

  return {
    ...server,
    user,
    runJob,
    putSearch: ({ id = randomUUID(), ...body } = {}) =>
      user.call(saveSearch, { params: { id }, body: { name: 'Monza', ...body } }),
    getLastAlertAt: async () => (await user.call(listSavedSearches)).items[0].last_alert_at,
    listAlertLogs: () => server.db.selectFrom('alert_log').select(['result', 'property_ids']).execute(),
    async collectAnnouncedIds() {
      const previousMailCount = server.mailbox.mails.length;
      await runJob();
      return server.mailbox.mails.slice(previousMailCount).flatMap(extractLotIds);
    },
  };
}
