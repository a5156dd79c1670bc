import { hash, randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const MAX_INPUT_PIXELS = 50_000_000;
const HASH_LENGTH = 32;
const QUALITY_STEP = 10;
const SIZES = {
  full: { resize: { width: 1600, height: 1600, fit: 'inside' }, quality: 78, maxBytes: Infinity },
  card: { resize: { width: 480, height: 320, fit: 'cover' }, quality: 55, maxBytes: 40_000 },
} as const;

/** JPEG, PNG, GIF, WebP and AVIF, in hexadecimal. sharp would also render SVG, and its own block list is process-wide. */
const RASTER_SIGNATURE = /^(ffd8ff|89504e47|47494638|52494646.{8}57454250|0000.{4}6674797061766966)/;

// Where MALLOC_ARENA_MAX is set, as in the start script, sharp would use every core for one image.
sharp.concurrency(1);

/** Lowers the quality of a very detailed image, such as one of foliage, until it fits in `maxBytes`. */
async function encodeWebp(image: Sharp, quality: number, maxBytes: number): Promise<Buffer> {
  const webp = await image.webp({ quality }).toBuffer();
  return webp.length > maxBytes && quality > QUALITY_STEP ? encodeWebp(image, quality - QUALITY_STEP, maxBytes) : webp;
}

/** Stores an image as WebP in each size, without its metadata, and returns the hash that names its directory. */
export async function storePhoto(image: Buffer, photoDirectory: string): Promise<string> {
  if (!RASTER_SIGNATURE.test(image.toString('hex', 0, 12))) throw new TypeError('Unsupported image format');
  const contentHash = hash('sha256', image).slice(0, HASH_LENGTH);
  const directory = path.join(photoDirectory, contentHash);
  for (const [sizeName, { resize, quality, maxBytes }] of Object.entries(SIZES)) {
    const resizedImage = sharp(image, { limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize({ ...resize, withoutEnlargement: true });
    const webp = await encodeWebp(resizedImage, quality, maxBytes);
    // Clients cache a photo for ever, so they must never see a partly written file.
    const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
    await mkdir(directory, { recursive: true });
    await writeFile(temporaryPath, webp, { flush: true });
    await rename(temporaryPath, path.join(directory, `${sizeName}.webp`));
  }
  return contentHash;
}
