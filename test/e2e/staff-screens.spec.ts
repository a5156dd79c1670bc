import { randomUUID } from 'node:crypto';
import { sendContactRequest } from '@aste/domain/api/contact-requests';
import { listHeldRows } from '@aste/domain/api/staff/held-rows';
import { replyToRequest } from '@aste/domain/api/staff/requests';
import { confirmFile, previewFile } from '@aste/server/test/support/staff';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility.ts';
import { test } from '../support/staff-page.ts';

const SALE_DAY = `${new Date().getFullYear() + 1}-06-15`;
const CSV = `Codice;Comune;Prezzo base;Data asta;Procedura;Descrizione;Note
K1;Monza;135000;${SALE_DAY};412/2023;Trilocale con balcone;
K2;Lecco;90000;${SALE_DAY};7/2024;Casa di Mario Rossi, nato a Lecco;
K3;Atlantide;50000;${SALE_DAY};;;
`;
const PATH_WITH_EDIT_DIALOG = /^(sources$|lots\/(?!create))/;
const TEXT_KEY = /\b(ra|resources|common|error|lots|imports|audit|inbox)\.(?!csv)[a-z]/;

/** Fills every screen, and returns their paths under /staff. */
async function addRecords(server, member) {
  const [lot] = await server.addLots([
    { case_number: '412' },
    ...Array.from({ length: 30 }, (_, index) => ({ city: 'Como', lot_number: String(index + 1) })),
  ]);
  const { run_id } = await confirmFile(member, await previewFile(member, CSV));
  await server.db.updateTable('source').set({ location: '/srv/deliveries' }).execute();
  const preview = await previewFile(member, CSV.replace('135000', '120000'));
  const [heldRow] = (await member.call(listHeldRows)).items;
  const id = randomUUID();
  const user = await server.addUser({ email: 'anna@example.test' });
  await user.call(sendContactRequest, {
    params: { id },
    body: { property_id: lot.id, message: 'Posso vedere la casa sabato?', phone: '333 123 4567' },
  });
  await member.call(replyToRequest, { params: { id, reply_id: id }, body: { message: 'Sì, alle 10 con il custode.' } });
  await user.call(sendContactRequest, {
    params: { id: randomUUID() },
    body: { message: 'Come si versa la cauzione?' },
  });
  return [
    ...['', 'requests', `requests/${id}`],
    ...['lots', 'lots/create', `lots/${lot.id}`, 'held-rows', `held-rows/${heldRow.id}`, 'duplicates'],
    ...['uploads', `uploads/${preview.id}`, 'imports', `imports/${run_id}`, 'sources'],
    ...['members', 'users', 'audit', 'profile', 'unknown', 'login'],
  ];
}

/** Changes the route without loading the site again, which would take longer than the checks of a screen. */
async function openScreen(page, path) {
  const heading = page.getByRole('heading', { level: 1 });
  const previousTitle = await heading.innerText();
  await page.evaluate((url) => {
    history.pushState(history.state, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/staff/${path}`);
  await expect(heading).not.toHaveText(previousTitle);
}

// The dark theme has the markup of the light one, so only its colours are analysed.
for (const [locale, colorScheme, runOnly] of [
  ['it-IT', 'light', undefined],
  ['en-GB', 'dark', ['color-contrast', 'link-in-text-block']],
]) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme });

    test('every screen is translated and passes axe', async ({ page, server, member }) => {
      test.slow();
      const paths = await addRecords(server, member);
      await page.goto('/staff/profile');

      for (const path of paths) {
        await openScreen(page, path);
        await expectAccessible(page, { runOnly });
        await expect(page.getByRole('main')).not.toContainText(TEXT_KEY);

        if (PATH_WITH_EDIT_DIALOG.test(path)) {
          await page
            .getByRole('button', { name: /^(Edit|Modifica)$/ })
            .first()
            .click();
          await expectAccessible(page, { runOnly });
          await page.keyboard.press('Escape');
        }
      }
    });
  });
}
