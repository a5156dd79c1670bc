import { randomUUID } from 'node:crypto';
import { saveSearch } from '@aste/domain/api/saved-searches';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { openJobQueue } from '../../src/jobs.ts';
import { createLogger } from '../../src/logger.ts';
import { addLots } from '../support/add-lots.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { addUser } from '../support/users.ts';
import { buildRequiredSettings, startServerProcess } from './server-process.ts';

export function pollValue(readValue) {
  return expect.poll(readValue, { timeout: 90_000 });
}

/**
 * Starts an SMTP server, and one real server process for each item of `serverSettings`. They read the system clock.
 * By default they use a migrated database, and stop when the test ends.
 */
export async function createDeployment({ database, serverSettings = [{}], addCleanup = onTestFinished } = {}) {
  database ??= await createTestDatabase();
  addCleanup(database.drop);
  const smtp = await startSmtpServer(addCleanup);
  const startServer = (settings) =>
    startServerProcess({ ...buildRequiredSettings(database.url, smtp.url), ...settings }, addCleanup);
  const servers = await Promise.all(serverSettings.map(startServer));

  const logger = createLogger('silent');
  const pool = createPool(database.url, logger);
  const db = createDatabase(pool);
  const queue = await openJobQueue(database.url, logger);
  addCleanup(() => Promise.all([queue.stop(), pool.end()]));
  const mailbox = {
    get mails() {
      return smtp.acceptedMails.map((mail) => ({ recipient: mail.recipients[0], text: mail.text }));
    },
  };

  return {
    database,
    db,
    queue,
    smtp,
    servers,
    startServer,
    addLot: (lot = {}) => addLots({ db, now: () => new Date() }, [lot]),
    addUser: () => addUser(servers[0].url, mailbox),
    /** Returns the name of the search of each alert that the SMTP server has received. */
    listAlertNames: () =>
      smtp.acceptedMails.flatMap((mail) => /^New auctions for '(.*)'/.exec(mail.subject)?.[1] ?? []).sort(),

    /** Waits until a job completes, skipping its retry delays. */
    async waitForJob(jobId) {
      await pollValue(async () => {
        await sql`update pgboss.job set start_after = now() where id = ${jobId} and state = 'retry'`.execute(db);
        return (await sql`select state from pgboss.job where id = ${jobId}`.execute(db)).rows;
      }).toEqual([{ state: 'completed' }]);
    },

    /** Ages the heartbeats of the active jobs, and runs the check that every server makes once a minute. */
    async expireHeartbeats() {
      await sql`update pgboss.job set heartbeat_on = heartbeat_on - interval '3 minutes'`.execute(db);
      await sql`update pgboss.queue set monitor_claim_on = now() - interval '3 minutes'`.execute(db);
      await queue.supervise();
    },
  };
}

/** Saves one search that matches every lot under each name. */
export async function saveSearches(user, names) {
  for (const name of names) await user.call(saveSearch, { params: { id: randomUUID() }, body: { name } });
}
