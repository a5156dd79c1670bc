import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { clickMap, createSquare, getButton, getLotMarkers, IN_MONZA } from '../support/map.ts';

test.use(IN_MONZA);

test('check 3: the list count equals the number of markers inside a drawn area', async ({ page, server }) => {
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
