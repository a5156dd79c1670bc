import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';

test.use({
  serverOptions: { now: () => new Date('2027-02-15T08:00:00Z') },
  permissions: ['clipboard-read', 'clipboard-write'],
});

async function downloadCalendarLines(page, lot) {
  await page.goto(`/property/${lot.id}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Add to calendar' }).click(),
  ]);
  return (await readFile(await download.path(), 'utf8')).split('\r\n');
}

const isStartLine = (line) => line.startsWith('DTSTART');
const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test('the calendar file holds the offer deadline and the sale', async ({ page, server }) => {
  const lot = await server.addLot({ auction_at: '2027-03-18T09:30:00Z', offer_deadline_at: '2027-03-16T12:00:00Z' });

  const lines = await downloadCalendarLines(page, lot);

  expect(lines.filter(isStartLine)).toEqual(['DTSTART:20270316T120000Z', 'DTSTART:20270318T093000Z']);
  expect(lines).toContain('SUMMARY:Offer deadline: Apartment · Monza (MB)');
});

test('a sale with no time is an all-day event on its Rome day', async ({ page, server }) => {
  const lot = await server.addLot({ auction_at: '2027-03-17T23:00:00Z', auction_has_time: false });

  const lines = await downloadCalendarLines(page, lot);

  expect(lines.filter(isStartLine)).toEqual(['DTSTART;VALUE=DATE:20270318']);
});

test('Share passes the link to the Web Share API', async ({ page, server }) => {
  const lot = await server.addLot();
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async (data) => (window.sharedUrl = data.url);
  });
  await page.goto(`/property/${lot.id}`);

  await page.getByRole('button', { name: 'Share' }).click();

  await expect.poll(() => page.evaluate(() => window.sharedUrl)).toBe(`${server.url}/property/${lot.id}`);
});

test('Share copies the link in a browser without the Web Share API', async ({ page, server }) => {
  const lot = await server.addLot();
  await page.addInitScript(() => (navigator.canShare = undefined));
  await page.goto(`/property/${lot.id}`);

  await page.getByRole('button', { name: 'Share' }).click();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await readClipboard(page)).toBe(`${server.url}/property/${lot.id}`);
});

test('pressing the case code copies it', async ({ page, server }) => {
  const lot = await server.addLot({ case_code: 'RGE 412/2023' });
  await page.goto(`/property/${lot.id}`);

  await page.getByRole('button', { name: /^Copy case code/ }).click();

  await expect.poll(() => readClipboard(page)).toBe('RGE 412/2023');
});
