import { expect, test } from 'vitest';
import { buildSite, mailSettingsSchema, parseSettings } from '../../src/settings.ts';

const ENVIRONMENT = {
  PUBLIC_URL: 'https://aste.example',
  APP_SECRET: 'test-secret-with-at-least-32-characters',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Aste <avvisi@aste.example>',
};

test("the operator's contact defaults to the sender's address", () => {
  const { operator } = buildSite(parseSettings(mailSettingsSchema, ENVIRONMENT));

  expect(operator).toEqual({ name: 'Aste', email: 'avvisi@aste.example' });
});

test.each([
  ['APP_SECRET', 'secret'],
  ['SMTP_URL', 'mail.aste.example:587'],
  ['MAIL_FROM', 'Aste'],
])('%s=%s is refused', (name, value) => {
  expect(() => parseSettings(mailSettingsSchema, { ...ENVIRONMENT, [name]: value })).toThrow(`${name}: Expected`);
});
