import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { clickMap, createSquare, getButton, getLotMarkers, IN_MONZA } from '../support/map.ts';

test.describe('from a view of Monza', () => {
  test.use(IN_MONZA);

  test('the list count equals the number of markers inside a drawn area', async ({ page, server }) => {
    await server.addLots([
      { lng: 9.274, lat: 45.584 },
      { lng: 9.255, lat: 45.597 },
      { lng: 9.292, lat: 45.571 },
      { city: 'Villasanta', lng: 9.315, lat: 45.606 },
      { city: 'Roma' },
    ]);
    await page.goto('/map');
    await expect(getLotMarkers(page)).toHaveCount(4);

    await getButton(page, 'Draw area').click();
    await clickMap(page, createSquare(90));
    await expect(page.getByText('3 auctions inside')).toBeVisible();
    await getButton(page, 'Done').click();

    await expect(getLotMarkers(page)).toHaveCount(3);
    await page.getByRole('link', { name: 'List' }).click();
    await expect(page.getByRole('heading', { name: '3 auctions' })).toBeVisible();
    await expect(page.getByRole('link', { name: /Apartment · Monza/ })).toHaveCount(3);
  });
});

test('a shape with crossing edges is rejected with the redraw message', async ({ page, server }) => {
  await server.addLots([{ city: 'Monza' }, { city: 'Palermo' }]);
  const [topLeft, topRight, bottomRight, bottomLeft] = createSquare(60);
  await page.goto('/map');

  await getButton(page, 'Draw area').click();
  await clickMap(page, [topLeft, bottomRight, topRight, bottomLeft]);
  await getButton(page, 'Done').click();

  await expect(page.getByRole('alert')).toHaveText('Shape edges cross; redraw');
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByRole('heading', { name: '2 auctions' })).toBeVisible();
});

test('undoing the point that crossed an edge makes the shape valid', async ({ page, server }) => {
  await server.addLot({ city: 'Roma' });
  await page.goto('/map');
  await getButton(page, 'Draw area').click();
  await clickMap(page, [...createSquare(60), [100, 0]]);
  await expect(page.getByRole('alert')).toBeVisible();

  await getButton(page, 'Undo point').click();

  await expect(page.getByText('1 auction inside')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

for (const [message, offsets] of [
  ['An area needs at least 3 points', createSquare(60).slice(0, 2)],
  ['The area must be within Italy', [...createSquare(60).slice(0, 2), [0, 280]]],
]) {
  test(`an invalid shape is refused with "${message}"`, async ({ page }) => {
    await page.goto('/map');
    await getButton(page, 'Draw area').click();

    await clickMap(page, offsets);
    await getButton(page, 'Done').click();

    await expect(page.getByRole('alert')).toHaveText(message);
  });
}
