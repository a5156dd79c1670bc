export const MONZA_FLAT = {
  title: 'Trilocale con balcone',
  area_m2: 82,
  right_sold: 'whole',
  court: 'Tribunale di Monza',
  sale_type: 'sealed_offers',
  round_number: 2,
  appraised_value_eur: 180_000,
  starting_price_eur: 135_000,
  minimum_offer_eur: 101_250,
  minimum_raise_eur: 1000,
  offer_deadline_at: '2027-03-16T12:00:00Z',
  auction_at: '2027-03-18T09:30:00Z',
  earlier_auctions: [
    { status: 'deserted', round_number: 1, auction_at: '2026-10-15T08:00:00Z', starting_price_eur: 180_000 },
  ],
};

export const MID_FEBRUARY = { serverOptions: { now: () => new Date('2027-02-15T08:00:00Z') } };

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Selects first-home relief with prezzo-valore, on a cadastral income of 600 euros. */
export async function selectFirstHome(page) {
  await page.getByRole('button', { name: /^Buying as/ }).click();
  await page.getByRole('radio', { name: 'First home' }).click();
  await page.getByRole('button', { name: 'Change the assumptions' }).click();
  await fillField(page, 'Cadastral income', '600');
  await page.getByRole('button', { name: 'Done' }).click();
}
