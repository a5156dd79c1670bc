import { randomUUID } from 'node:crypto';
import { sendContactRequest } from '@aste/domain/api/contact-requests';
import { inviteMember } from '@aste/domain/api/staff/members';
import { getOverview } from '@aste/domain/api/staff/overview';
import { expect, test } from 'vitest';
import { runAlerts } from '../../src/alerts/run-alerts.ts';
import { createLogger } from '../../src/logger.ts';
import { addFavouriteUser } from '../favourites/favourite-context.ts';
import { createRows } from '../import/import-context.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createStaffContext } from './staff-context.ts';

test('the overview shows waiting requests, the last runs, and counts by Rome day', async () => {
  const { member, addUser, addLot, importRows, services } = await createStaffContext();
  await addLot({ created_at: '2027-02-13T23:30:00Z' });
  await importRows(createRows(2));
  await (
    await addUser()
  ).call(sendContactRequest, { params: { id: randomUUID() }, body: { message: 'Come si partecipa?' } });
  await runAlerts(services);

  const { days, ...overview } = await member.call(getOverview);

  expect(overview).toMatchObject({
    open_requests: { count: 1 },
    last_import: { summary: { counts: { created: 2 } } },
    last_alert_run: { sent_count: 0 },
    failed_mail: [],
  });
  expect(days.slice(-2)).toEqual([
    { day: '2027-02-14', lot_count: 1, request_count: 0 },
    { day: '2027-02-15', lot_count: 2, request_count: 1 },
  ]);
});

test('the overview shows mail that the SMTP server refuses', async () => {
  const smtp = await startSmtpServer();
  smtp.rejectionCount = Infinity;
  const { member } = await createStaffContext({ role: 'admin', mailer: smtp.mailer, logger: createLogger('silent') });

  await member.call(inviteMember, { body: { email: 'nuova@example.test', role: 'staff', language: 'it' } });

  await expect
    .poll(() => member.call(getOverview), { timeout: 60_000 })
    .toMatchObject({ failed_mail: [{ kind: 'staff_invitation', count: 1 }] });
});

test('the overview shows a favourites mail that failed', async () => {
  const context = await createStaffContext();
  const lot = await context.addLot();
  await addFavouriteUser(context, lot);
  await context.updateLot(lot.id, { status: 'sold' });
  const smtp = await startSmtpServer();
  smtp.rejectionCount = Infinity;

  await runAlerts({ ...context.services, mailer: smtp.mailer }, 0);

  expect((await context.member.call(getOverview)).failed_mail).toMatchObject([{ kind: 'alert', count: 1 }]);
});
