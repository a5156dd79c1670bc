export const MONZA = { longitude: 9.274, latitude: 45.584 };

/** Browser options that open the map on Monza, where a pixel is about 27 metres. */
export const IN_MONZA = { geolocation: MONZA, permissions: ['geolocation'] };

function getMap(page) {
  return page.getByRole('region', { name: 'Map of auctions' });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getLotMarkers(page) {
  return getButton(page, /^Auction from/);
}

export function getMapStatus(page) {
  return page.getByRole('main').getByRole('status').first();
}

/** Clicks each [x, y] offset, in pixels from the centre of the map. */
export async function clickMap(page, offsets) {
  const { x, y, width, height } = await getMap(page).boundingBox();
  for (const [offsetX, offsetY] of offsets) await page.mouse.click(x + width / 2 + offsetX, y + height / 2 + offsetY);
}

export function createSquare(radius) {
  return [
    [-radius, -radius],
    [radius, -radius],
    [radius, radius],
    [-radius, radius],
  ];
}
