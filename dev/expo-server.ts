import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { findFreePort, LOOPBACK_HOST } from './network.ts';

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const POLL_INTERVAL_MS = 200;
const MAX_OUTPUT_LENGTH = 4000;

export interface ExpoServer {
  port: number;
  /** The origin on loopback. */
  url: string;
  /** Resolves if the process ends without `stop`, with an error that holds its last output. */
  failure: Promise<Error>;
  waitUntilListening(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts Expo's dev server for a workspace, as a child process that ends with this one. */
export async function startExpoServer(
  workspace: 'web' | 'mobile',
  flags: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ExpoServer> {
  const directory = path.join(import.meta.dirname, '..', workspace);
  const cliPath = createRequire(path.join(directory, 'package.json')).resolve('expo/bin/cli');
  const port = await findFreePort(LOOPBACK_HOST);
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const child = spawn(process.execPath, [cliPath, 'start', '--port', String(port), ...flags], {
    cwd: directory,
    env: { ...environment, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  process.once('exit', () => child.kill());

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output = (output + chunk).slice(-MAX_OUTPUT_LENGTH)));
  }
  const exited = once(child, 'exit');
  const failure = new Promise<Error>((resolve) => {
    child.once('exit', () => {
      if (!child.killed) resolve(new Error(`Expo's server for ${workspace}/ stopped:\n${output}`));
    });
  });

  async function waitUntilListening(): Promise<void> {
    while (!(await fetch(`${url}/status`).catch(() => null))) {
      const error = await Promise.race([failure, sleep(POLL_INTERVAL_MS)]);
      if (error) throw error;
    }
  }

  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }

  return { port, url, failure, waitUntilListening, stop };
}

/** Requests the page's script, so that the browser's first load is quick. Returns false if it does not build. */
export async function buildWebBundle({ url }: ExpoServer): Promise<boolean> {
  const page = await (await fetch(url, { headers: { accept: 'text/html' } })).text();
  const scriptPath = /<script src="([^"]+\.bundle[^"]*)"/.exec(page)?.[1];
  if (!scriptPath) return false;
  const response = await fetch(new URL(scriptPath, url));
  await response.arrayBuffer();
  return response.ok;
}
