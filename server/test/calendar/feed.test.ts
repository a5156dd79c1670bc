import { updateWatchSettings } from '@aste/domain/api/watch-settings';
import { expect, test } from 'vitest';
import { addFavouriteUser, createFavouriteContext } from '../favourites/favourite-context.ts';
import { createImportContext, createRow } from '../import/import-context.ts';

async function addFeed(context) {
  const switchFeed = async (isOn) =>
    (await context.user.call(updateWatchSettings, { body: { calendar_on: isOn } })).calendar_url;
  const feedUrl = await switchFeed(true);
  const readFeed = async () => (await (await fetch(feedUrl)).text()).replaceAll('\r\n ', '');
  return { ...context, switchFeed, feedUrl, readFeed };
}

async function createFeedContext(lotFields) {
  return addFeed(await createFavouriteContext(lotFields));
}

function listLines(feed, name) {
  return feed.split('\r\n').filter((line) => line.startsWith(name));
}

test('a moved sale keeps its event ids and gets the new times and a higher sequence', async () => {
  const server = await createImportContext();
  await server.importRows([createRow({ offer_deadline_at: '2027-04-19 13:00' })]);
  const { readFeed } = await addFeed(await addFavouriteUser(server, await server.getLot()));
  const feedBefore = await readFeed();

  server.setTime('2027-02-15T08:01:00Z');
  await server.importRows([createRow({ auction_at: '2027-06-17 10:30', offer_deadline_at: '2027-06-16 13:00' })]);

  const feed = await readFeed();
  expect(listLines(feed, 'UID')).toEqual(listLines(feedBefore, 'UID'));
  expect(listLines(feed, 'DTSTART')).toEqual(['DTSTART:20270616T110000Z', 'DTSTART:20270617T083000Z']);
  expect(listLines(feed, 'SEQUENCE')).toEqual(['SEQUENCE:60', 'SEQUENCE:60']);
});

test('a sale with no time and no deadline is one all-day event on its Rome day', async () => {
  const { readFeed } = await createFeedContext({ auction_at: '2027-03-17T23:00:00Z', auction_has_time: false });

  expect(listLines(await readFeed(), 'DTSTART')).toEqual(['DTSTART;VALUE=DATE:20270318']);
});

test('a withdrawn sale is cancelled and says so', async () => {
  const { readFeed } = await createFeedContext({ status: 'withdrawn' });

  const feed = await readFeed();

  expect(listLines(feed, 'STATUS')).toEqual(['STATUS:CANCELLED']);
  expect(listLines(feed, 'SUMMARY')).toEqual(['SUMMARY:[Withdrawn] Auction: Apartment · Monza (MB)']);
});

test('the feed does not hold the note', async () => {
  const { readFeed, saveDetails } = await createFeedContext();

  await saveDetails({ note: 'Bagno' });

  expect(await readFeed()).not.toContain('Bagno');
});

test('switching the feed on twice keeps its URL', async () => {
  const { switchFeed, feedUrl } = await createFeedContext();

  expect(await switchFeed(true)).toBe(feedUrl);
});

test('a revoked URL stays invalid when the feed is switched on again', async () => {
  const { switchFeed, feedUrl } = await createFeedContext();

  await switchFeed(false);
  const newFeedUrl = await switchFeed(true);

  expect((await fetch(feedUrl)).status).toBe(404);
  expect((await fetch(newFeedUrl)).status).toBe(200);
});

test('the stored feed id gives no access without its signature', async () => {
  const { feedUrl } = await createFeedContext();

  expect((await fetch(feedUrl.replace(/_[^/]+/, ''))).status).toBe(404);
});
