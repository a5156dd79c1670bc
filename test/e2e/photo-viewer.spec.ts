import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { waitForFrames } from '../support/wait-for-frames.ts';

const SCREEN_WIDTH = 390;

test.use({ hasTouch: true });

test.beforeEach(async ({ page, server }) => {
  const lot = await server.addLot({ photos: ['/photos/first/full.webp', '/photos/second/full.webp'] });
  await page.route('**/full.webp', (route) =>
    route.fulfill({ contentType: 'image/svg+xml', body: '<svg xmlns="http://www.w3.org/2000/svg"/>' }),
  );
  await page.goto(`/property/${lot.id}`);
  await page.getByRole('button', { name: 'Open photo 1/2' }).click();
  await expect(getPhoto(page, 'first')).toHaveCSS('cursor', 'zoom-in');
});

function getPhoto(page, name) {
  return page.getByRole('dialog', { name: 'Photos' }).locator(`img[src$="/${name}/full.webp"]`);
}

async function getPhotoScale(page) {
  return (await getPhoto(page, 'first').boundingBox()).width / SCREEN_WIDTH;
}

/** Moves one finger for each [startX, endX], horizontally across the middle of the screen. */
async function dragFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  for (const progress of [0, 0.25, 0.5, 0.75, 1]) {
    await session.send('Input.dispatchTouchEvent', {
      type: progress === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({ id, x: startX + (endX - startX) * progress, y: 400 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe shows the next photo', async ({ page }) => {
  await dragFingers(page, [[360, 30]]);

  await expect(getPhoto(page, 'second')).toBeInViewport({ ratio: 0.9 });
});

test('a pinch zooms the photo', async ({ page }) => {
  await dragFingers(page, [
    [160, 40],
    [230, 350],
  ]);

  await expect.poll(() => getPhotoScale(page)).toBeGreaterThan(1.5);
});

test('a double click zooms the photo until "Next photo" leaves it', async ({ page }) => {
  await page.mouse.dblclick(200, 400);
  await expect.poll(() => getPhotoScale(page)).toBe(2.5);

  await page.getByRole('button', { name: 'Next photo' }).click();

  await expect(page.getByRole('dialog')).toContainText('2/2');
  await expect(getPhoto(page, 'second')).toBeInViewport({ ratio: 0.9 });
  await expect.poll(() => getPhotoScale(page)).toBe(1);
});

test('the viewer stays open when the sheet changes to two columns', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await waitForFrames(page);

  await expect(page.getByRole('dialog')).toContainText('1/2');
});
