// Draws the app icons, the splash mark and the default link preview. Run it with `npm run icons --workspace dev`.
import path from 'node:path';
import { LIGHT_COLORS } from '@aste/domain/colors';
import sharp from 'sharp';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
const BRAND_COLOR = LIGHT_COLORS.brand;

/** Draws a house on a 1024-pixel square. `scale` is the share of the square that the house spans. */
function drawIcon(scale: number, background: string): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
      ${background}
      <path transform="scale(${scale})" d="M-44-8 0-46 44-8V44H-44ZM-14 44V8H14V44"
        fill="none" stroke="#FFFFFF" stroke-width="10" stroke-linejoin="round"/>
    </svg>`);
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${BRAND_COLOR}"/>`;
}

const images = {
  // The App Store refuses an icon with an alpha channel.
  'mobile/assets/icon.png': sharp(drawIcon(0.54, drawBackground(0))).removeAlpha(),
  // Android may crop everything outside the central 61% of an adaptive icon.
  'mobile/assets/adaptive-icon.png': sharp(drawIcon(0.38, '')),
  'mobile/assets/splash-icon.png': sharp(drawIcon(0.48, drawBackground(50))),
  'web/public/preview.png': sharp(drawIcon(0.5, drawBackground(0))).resize(1200, 630, {
    fit: 'contain',
    background: BRAND_COLOR,
  }),
};

for (const [filePath, image] of Object.entries(images)) await image.toFile(path.join(PROJECT_DIRECTORY, filePath));
