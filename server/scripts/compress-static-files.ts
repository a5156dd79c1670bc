// Writes a Brotli and a gzip copy beside each text file in the given directories, for the server to send as they are.
import { glob, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const patterns = process.argv.slice(2).map((directory) => `${directory}/**/*.{js,mjs,css,html,svg,ttf}`);
const filePaths = await Array.fromAsync(glob(patterns));
await Promise.all(filePaths.map(compressFile));
