import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ENGLISH_ISSUE_TEXTS } from '@aste/domain/import-issue-texts-en';
import { ITALIAN_ISSUE_TEXTS } from '@aste/domain/import-issue-texts-it';
import { describe, expect, test } from 'vitest';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
/** i18next writes `{{name}}` or `{{name, format}}`, and Polyglot `%{name}`. */
const PLACEHOLDER = /\{\{.*?\}\}|%\{.*?\}/g;
const POLYGLOT_PLURAL_SEPARATOR = '||||';

function findFiles(pattern) {
  return globSync(path.join(ROOT_DIRECTORY, pattern));
}

/** Returns the exports whose name matches `namePattern`, from the files that match `filePattern`. */
async function importValues(filePattern, namePattern) {
  const modules = await Promise.all(findFiles(filePattern).map((filePath) => import(filePath)));
  return modules.flatMap(Object.entries).flatMap(([name, value]) => (namePattern.test(name) ? [value] : []));
}

function listPlaceholdersByPluralForm(text) {
  return text.split(POLYGLOT_PLURAL_SEPARATOR).map((form) => new Set(form.match(PLACEHOLDER)));
}

const appBundles = await importValues('mobile/src/**/*texts.ts', /^(?!define|use)\w+Texts$/);
const issueTexts = Object.fromEntries(
  Object.entries(ENGLISH_ISSUE_TEXTS).map(([code, en]) => [code, { it: ITALIAN_ISSUE_TEXTS[code], en }]),
);

describe.each([
  ['the app', appBundles.map(({ entries }) => entries)],
  ['the domain', [issueTexts, ...(await importValues('domain/src/*labels.ts', /_LABELS$/))]],
  ['the back office', await importValues('backoffice/src/**/*texts.ts', /_TEXTS$/)],
])('the texts of %s', (_name, bundles) => {
  const entries = bundles.flatMap(Object.entries);

  test('exist in both languages', () => {
    expect(entries.length).toBeGreaterThan(100);
    expect(entries.filter(([, { it, en }]) => !it?.trim() || !en?.trim())).toEqual([]);
  });

  test('have the same placeholders and plural forms in both languages', () => {
    for (const [key, { it, en }] of entries) {
      expect.soft(listPlaceholdersByPluralForm(it), key).toEqual(listPlaceholdersByPluralForm(en));
    }
  });
});

test("the app's plural keys come in pairs", () => {
  for (const { namespace, entries } of appBundles) {
    const listBaseKeys = (suffix) =>
      new Set(Object.keys(entries).flatMap((key) => (key.endsWith(suffix) ? key.slice(0, -suffix.length) : [])));
    expect.soft(listBaseKeys('_one'), namespace).toEqual(listBaseKeys('_other'));
  }
});

test('each defineTexts call has a namespace of its own, and is exported from a *texts.ts file', () => {
  const definedNamespaces = findFiles('{mobile,web}/src/**/*.{ts,tsx}').flatMap(
    (filePath) => readFileSync(filePath, 'utf8').match(/(?<=defineTexts\(')[^']+/g) ?? [],
  );

  const checkedNamespaces = new Set(appBundles.map(({ namespace }) => namespace));
  expect(definedNamespaces.sort()).toEqual([...checkedNamespaces].sort());
});
