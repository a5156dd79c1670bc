import { randomUUID } from 'node:crypto';
import { listSavedSearches, unsubscribeFromAlerts } from '@aste/domain/api/saved-searches';
import { describe, expect, test } from 'vitest';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createAlertContext, extractLotIds } from './alert-context.ts';

async function receiveAlert({ language = 'en', name = 'Monza', lots = [{}] } = {}) {
  const context = await createAlertContext({ language });
  const smtp = await startSmtpServer();
  const search = await context.putSearch({ name });
  const addedLots = await context.addLots(lots);
  await context.runJob({ mailer: smtp.mailer });
  return { ...context, search, lots: addedLots, mail: smtp.acceptedMails[0] };
}

test('an Italian mail states the exact price, the right sold and Rome times', async () => {
  const lot = {
    starting_price_eur: 9500.5,
    right_sold: 'bare_ownership',
    auction_at: '2027-06-17T08:30:00Z',
    offer_deadline_at: '2027-06-15T22:00:00Z',
    offer_deadline_has_time: false,
  };

  const { mail } = await receiveAlert({ language: 'it', lots: [lot] });

  expect(mail.subject).toBe("Nuove aste per 'Monza'");
  expect(mail.text).toContain(`Appartamento · Monza (MB)
Prezzo base: 9.500,50\u00a0€
Residenziale · Nuda proprietà
Asta: 17 giu 2027, 10:30 · ora italiana
Termine offerte: 16 giu 2027
`);
});

test('a mail lists the 20 soonest lots and counts the rest', async () => {
  const { mail, lots } = await receiveAlert({
    lots: Array.from({ length: 23 }, (_, index) => ({ auction_at: new Date(Date.UTC(2027, 2, index + 1, 9)) })),
  });

  expect(extractLotIds(mail)).toEqual(lots.slice(0, 20).map((lot) => lot.id));
  expect(mail.text).toContain('And 3 more.');
});

test('markup in a search name stays text', async () => {
  const { mail } = await receiveAlert({ name: '<img src=x onerror="f()"> & <%= 1 %>' });

  expect(mail.html).toContain('&lt;img src=x onerror=&quot;f()&quot;&gt; &amp; &lt;%= 1 %&gt;');
  expect(mail.html).not.toContain('<img');
});

test('a line break in a search name adds no header', async () => {
  const { mail, user } = await receiveAlert({ name: 'Casa\r\nBcc: other@example.test' });

  expect(mail.subject).toBe("New auctions for 'Casa Bcc: other@example.test'");
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.recipients).toEqual([user.email]);
});

describe('unsubscribing', () => {
  const getOneClickUrl = (mail) => mail.headers.get('list').unsubscribe.url;
  const getBodyToken = (mail) => /\/unsubscribe#token=(\S+)/.exec(mail.text)[1];
  const areAlertsOn = async (user) => (await user.call(listSavedSearches)).items[0].alerts_on;

  test.each([URLSearchParams, FormData])('a one-click POST stops later alerts (form encoding %#)', async (Form) => {
    const { mail, addLot, collectAnnouncedIds } = await receiveAlert();
    const body = new Form();
    body.append('List-Unsubscribe', 'One-Click');

    await fetch(getOneClickUrl(mail), { method: 'POST', body });
    await addLot();

    expect(mail.headerLines.map(({ line }) => line)).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
    expect(await collectAnnouncedIds()).toEqual([]);
  });

  test('a GET only redirects to the page of the app', async () => {
    const { mail, user } = await receiveAlert();

    const response = await fetch(getOneClickUrl(mail), { redirect: 'manual' });

    expect(response.headers.get('location')).toBe(`/unsubscribe#token=${getBodyToken(mail)}`);
    expect(await areAlertsOn(user)).toBe(true);
  });

  test('the token of the link in the body works without signing in', async () => {
    const { mail, user, call } = await receiveAlert();

    expect(await call(unsubscribeFromAlerts, { params: { token: getBodyToken(mail) } })).toEqual({ name: 'Monza' });
    expect(await areAlertsOn(user)).toBe(false);
  });

  test('a token is not valid for another search', async () => {
    const { mail, search, send } = await receiveAlert();
    const token = getBodyToken(mail).replace(search.id, randomUUID());

    expect((await send(unsubscribeFromAlerts, { params: { token } })).body.code).toBe('invalid_token');
  });
});
