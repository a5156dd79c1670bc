import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { createApiClient } from '../support/api-client.ts';

const MAIN_PATH = path.join(import.meta.dirname, '../../src/main.ts');
/** Shortens every start after the first. Node writes this cache only when a process exits normally. */
const COMPILE_CACHE_DIRECTORY = path.join(import.meta.dirname, '../../../node_modules/.cache/server-process');
/** An empty value counts as unset, and keeps a developer's .env from setting it. */
const UNSET_SETTINGS = { HOST: '', METRICS_PORT: '', LOG_LEVEL: '', PUBLIC_RATE_LIMIT: '', PHOTO_HOSTS: '' };

export function buildRequiredSettings(databaseUrl, smtpUrl) {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://aste.example',
    APP_SECRET: 'test-secret-with-at-least-32-characters',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Aste <avvisi@example.test>',
  };
}

/**
 * Runs the production entry point, and passes `addCleanup` the function that stops it. Rejects with the error output
 * if the process exits before it listens.
 */
export async function startServerProcess(settings, addCleanup) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...process.env, ...UNSET_SETTINGS, NODE_COMPILE_CACHE: COMPILE_CACHE_DIRECTORY, PORT: '0', ...settings },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  function kill(signal) {
    child.kill(signal);
    return exitCode;
  }
  addCleanup(() => kill('SIGTERM'));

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
