import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { saveSearch } from '@aste/domain/api/saved-searches';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { openJobQueue } from '../../src/jobs.ts';
import { createLogger } from '../../src/logger.ts';
import { addLots } from '../support/add-lots.ts';
import { createApiClient } from '../support/api-client.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { addUser } from '../support/users.ts';

const MAIN_PATH = path.join(import.meta.dirname, '../../src/main.ts');

export function pollValue(readValue) {
  return expect.poll(readValue, { timeout: 90_000 });
}

/** Runs the production entry point until the test ends. Rejects with its error output if it exits before listening. */
export async function startServerProcess(settings) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...process.env, HOST: '', PORT: '0', METRICS_PORT: '', LOG_LEVEL: '', ...settings },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  function kill(signal) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => kill('SIGKILL'));

  const logMessages = [];
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const { msg = '' } = JSON.parse(line);
      logMessages.push(msg);
      if (msg.startsWith('Server listening at ')) resolve(msg.split(' ').at(-1));
    });
    void text(child.stderr).then((output) => reject(new Error(output)));
  });
  return { ...createApiClient(url), url, logMessages, kill };
}

/** Creates a database and an SMTP server for real server processes, which read the system clock. */
export async function createDeployment() {
  const database = await createTestDatabase();
  const logger = createLogger('silent');
  const db = createDatabase(createPool(database.url, logger));
  const queue = await openJobQueue(database.url, logger);
  onTestFinished(async () => {
    await queue.stop();
    await db.destroy();
    await database.drop();
  });
  const smtp = await startSmtpServer();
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
    startServer: (settings) => startServerProcess({ ...buildRequiredSettings(database.url, smtp.url), ...settings }),
    addLot: async () => (await addLots({ db, now: () => new Date() }, [{}]))[0],
    addUser: (server) => addUser(server.url, mailbox),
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

export function buildRequiredSettings(databaseUrl, smtpUrl) {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://aste.example',
    APP_SECRET: 'test-secret-with-at-least-32-characters',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Aste <avvisi@example.test>',
  };
}

/** Saves one search that matches every lot under each name. */
export async function saveSearches(user, names) {
  for (const name of names) await user.call(saveSearch, { params: { id: randomUUID() }, body: { name } });
}
