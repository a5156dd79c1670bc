import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { getButton, getLotMarkers } from '../support/map.ts';

const MAP_FAILURES = {
  'the style fails to load': (page) => page.route('**/dev/map/light.json', (route) => route.abort()),
  'the map data fails to load': (page) => page.context().route('**/*.geojson', (route) => route.abort()),
  'the map library fails to load': (page) => page.route('**/maplibre-view-*.js', (route) => route.abort()),
  'WebGL is missing': (page) => page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null)),
};

test.describe('with the base map', () => {
  test.use({ hasBaseMap: true });

  for (const [failure, causeFailure] of Object.entries(MAP_FAILURES)) {
    test(`when ${failure}, the map shows a notice and the list works`, async ({ page, server }) => {
      await server.addLot();
      await causeFailure(page);
      await page.goto('/map');

      await expect(page.getByText("The map can't be loaded")).toBeVisible();
      await page.getByRole('link', { name: 'Open the list' }).click();

      await expect(page.getByRole('link', { name: /Apartment · Monza/ })).toBeVisible();
    });
  }
});

test('a failed request for lots can be retried', async ({ page, server }) => {
  await server.addLot();
  await page.route('**/map_points', (route) => route.abort());
  await page.goto('/map');
  await expect(page.getByRole('alert')).toContainText("Can't reach server, retry");

  await page.unroute('**/map_points');
  await getButton(page, 'Retry').click();

  await expect(getLotMarkers(page)).toHaveCount(1);
});

test('a search without matches says so on the map', async ({ page }) => {
  await page.goto('/map');

  await expect(page.getByText('No auctions match; widen filters')).toBeVisible();
  await expect(getButton(page, 'Reset')).toBeVisible();
});
