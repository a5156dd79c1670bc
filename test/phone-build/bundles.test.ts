import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { resolveMobileModule, runExpo } from './run-expo.ts';

const EXPORT_TIMEOUT_MS = 15 * 60_000;
const HERMES_COMPILER_PATH = resolveMobileModule(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);
/** The Linux build of the compiler exists only for x86-64. */
const HAS_HERMES_COMPILER = process.platform === 'darwin' || process.arch === 'x64';

let outputDirectory;

// Expo compiles bytecode only with the optimiser, which takes a minute for each bundle, so the tests compile it.
beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'aste-export-'));
  const flags = '--platform ios --platform android --no-bytecode --no-minify --source-maps'.split(' ');
  await runExpo(['export', ...flags, '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);
afterAll(() => rm(outputDirectory, { recursive: true }));

const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));

async function getBundlePath(platform) {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('holds product source only', async () => {
    const { sections } = await readJson(`${await getBundlePath(platform)}.map`);
    const sources = sections.flatMap((section) => section.map.sources);

    const projectSources = sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'));
    const sourceRoots = new Set(projectSources.map((source) => source.split('/').slice(1, 3).join('/')));

    expect([...sourceRoots].sort()).toEqual(['domain/src', 'mobile/assets', 'mobile/index.ts', 'mobile/src']);
  });

  test.runIf(HAS_HERMES_COMPILER)('compiles to Hermes bytecode', async () => {
    const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
    const args = ['-emit-binary', '-O0', '-w', '-out', bytecodePath, await getBundlePath(platform)];

    await promisify(execFile)(HERMES_COMPILER_PATH, args);

    expect((await stat(bytecodePath)).size).toBeGreaterThan(0);
  });
});
