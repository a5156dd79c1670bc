import { addFavourite } from '@aste/domain/api/favourites';
import { getWatchSettings, updateWatchSettings } from '@aste/domain/api/watch-settings';
import { expect, test } from 'vitest';
import { runAlerts } from '../../src/alerts/run-alerts.ts';
import { addFavouriteUser, createFavouriteContext } from '../favourites/favourite-context.ts';
import { createImportContext, createRow, PAST_DAY } from '../import/import-context.ts';
import { startSmtpServer } from '../support/smtp-server.ts';

test('a favourite that returns cheaper under a new source id stays a favourite with its note, and yields one mail', async () => {
  const caseFields = { court: 'Monza', case_code: '50/2024', lot_number: 'unico', address: 'Via G. Verdi 4' };
  const server = await createImportContext();
  await server.importRows([createRow({ ...caseFields, auction_at: PAST_DAY })]);
  const { saveDetails, listItems, collectMails } = await addFavouriteUser(server, await server.getLot());
  await saveDetails({ note: 'Bagno da rifare', target_price_eur: 80_000 });

  await server.importRows([createRow({ ...caseFields, id: 'K2', starting_price_eur: 75_000 })]);
  const mails = [...(await collectMails()), ...(await collectMails())];

  expect(await listItems()).toMatchObject([{ note: 'Bagno da rifare', property: { starting_price_eur: 75_000 } }]);
  expect(mails).toMatchObject([{ subject: 'Target price reached · Price cut · New round: Apartment · Monza (MB)' }]);
  expect(mails[0].text).toContain('Starting price (was €100,000): €75,000');
});

test('a change made before the lot became a favourite, or to another field, sends nothing', async () => {
  const { user, addLot, updateLot, changeLot, collectMails } = await createFavouriteContext();
  const otherLot = await addLot();
  await updateLot(otherLot.id, { starting_price_eur: 90_000 });
  await user.call(addFavourite, { params: otherLot });
  await changeLot({ description: 'Con cantina' });

  expect(await collectMails()).toEqual([]);
});

test('adding a favourite again does not discard its news', async () => {
  const { user, lot, changeLot, collectMails } = await createFavouriteContext();
  await changeLot({ status: 'suspended' });

  await user.call(addFavourite, { params: lot });

  expect(await collectMails()).toHaveLength(1);
});

test('the news of several favourites shares one mail', async () => {
  const { user, addLot, updateLot, changeLot, collectMails } = await createFavouriteContext({}, { language: 'it' });
  const otherLot = await addLot();
  await user.call(addFavourite, { params: otherLot });
  await changeLot({ auction_at: '2027-06-17T08:30:00Z' });
  await updateLot(otherLot.id, { status: 'withdrawn' });

  const mails = await collectMails();

  expect(mails).toMatchObject([{ subject: 'Novità su 2 dei tuoi preferiti' }]);
  expect(mails[0].text).toMatch(/Asta revocata.*Date cambiate.*17 giu 2027, 10:30/s);
});

test('a deadline is mailed once 7 days and once 2 days before', async () => {
  const { setTime, collectMails } = await createFavouriteContext({ offer_deadline_at: '2027-03-16T12:00:00Z' });
  const reminders = [];

  for (let day = 7; day <= 18; day += 1) {
    setTime(Date.UTC(2027, 2, day, 7));
    for (const mail of await collectMails()) reminders.push([day, mail.subject.split(':')[0]]);
  }

  expect(reminders).toEqual([
    [9, 'Offers close within 7 days'],
    [14, 'Offers close within 2 days'],
  ]);
});

test('news waits for a confirmed address', async () => {
  const { user, changeLot, collectMails } = await createFavouriteContext({}, { isVerified: false });
  await changeLot({ status: 'sold' });
  expect(await collectMails()).toEqual([]);

  await user.confirmEmail();

  expect(await collectMails()).toHaveLength(1);
});

test('a price cut is not mailed once the sale is over', async () => {
  const { changeLot, setTime, collectMails } = await createFavouriteContext({ auction_at: '2027-02-16T09:00:00Z' });
  await changeLot({ starting_price_eur: 90_000 });

  setTime('2027-02-17T07:00:00Z');

  expect(await collectMails()).toEqual([]);
});

test('an upcoming sale whose date is corrected to a past one is mailed', async () => {
  const { changeLot, collectMails } = await createFavouriteContext();

  await changeLot({ auction_at: '2027-02-03T09:00:00Z' });

  expect(await collectMails()).toMatchObject([{ subject: 'Dates changed: Apartment · Monza (MB)' }]);
});

test('news whose mail fails twice goes out with the next run', async () => {
  const { services, changeLot } = await createFavouriteContext();
  const smtp = await startSmtpServer();
  const runJob = () => runAlerts({ ...services, mailer: smtp.mailer }, 0);
  smtp.rejectionCount = 2;
  await changeLot({ status: 'sold' });

  expect(await runJob()).toMatchObject({ sent: 0, failed: 1 });
  expect(await runJob()).toMatchObject({ sent: 1, failed: 0 });
});

test('news from while the mail was off is never sent', async () => {
  const { user, changeLot, collectMails } = await createFavouriteContext();
  await user.call(updateWatchSettings, { body: { mail_on: false } });
  await changeLot({ status: 'sold' });
  expect(await collectMails()).toEqual([]);

  await user.call(updateWatchSettings, { body: { mail_on: true } });

  expect(await collectMails()).toEqual([]);
});

test('one-click unsubscribe switches the favourites mail off', async () => {
  const { user, changeLot, collectMails } = await createFavouriteContext();
  await changeLot({ status: 'sold' });
  const [mail] = await collectMails();

  await fetch(mail.unsubscribeUrl, { method: 'POST', body: 'List-Unsubscribe=One-Click' });

  expect(await user.call(getWatchSettings)).toMatchObject({ mail_on: false });
});
