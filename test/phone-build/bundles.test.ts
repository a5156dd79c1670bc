import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runExpo } from './run-expo.ts';

const EXPORT_TIMEOUT_MS = 15 * 60_000;

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'aste-export-'));
  await runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}, EXPORT_TIMEOUT_MS);
afterAll(() => rm(outputDirectory, { recursive: true }));

const readOutputJson = async (filePath) => JSON.parse(await readFile(path.join(outputDirectory, filePath), 'utf8'));

test.each(['ios', 'android'])('the %s bundle holds product source only', async (platform) => {
  const { fileMetadata } = await readOutputJson('metadata.json');
  const { sources } = await readOutputJson(`${fileMetadata[platform].bundle}.map`);

  const projectSources = sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'));
  const sourceRoots = new Set(projectSources.map((source) => source.split('/').slice(1, 3).join('/')));

  expect([...sourceRoots].sort()).toEqual(['domain/src', 'mobile/index.ts', 'mobile/src']);
});
