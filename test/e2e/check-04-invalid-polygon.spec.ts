import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { clickMap, createSquare, getButton } from '../support/map.ts';

test('check 4: a shape with crossing edges is rejected with the redraw message', async ({ page, server }) => {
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
