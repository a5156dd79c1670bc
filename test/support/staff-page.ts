import { expect } from '@playwright/test';
import { test as appTest } from './fixtures.ts';

/** Signs the browser in as an admin, and fails a test whose page breaks the content security policy. */
export const test = appTest.extend({
  viewport: { width: 1440, height: 900 },

  member: [
    async ({ server, page }, provide) => {
      const member = await server.addStaff({ email: 'giulia@example.test', role: 'admin' });
      const [name, value] = member.headers.cookie.split('=');
      await page.context().addCookies([{ name, value, domain: '127.0.0.1', path: '/api/v1/staff' }]);
      const consoleLines = [];
      page.on('console', (message) => consoleLines.push(message.text()));
      await provide(member);
      expect(consoleLines.filter((line) => line.includes('Content Security Policy'))).toEqual([]);
    },
    { auto: true },
  ],
});

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function submitDialog(page, buttonName) {
  await clickButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}
