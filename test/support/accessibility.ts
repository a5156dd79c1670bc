import { expect } from '@playwright/test';
import axe from 'axe-core';

/** axe's default rules, and the one for WCAG 2.2 that it disables by default. */
const AXE_OPTIONS = { rules: { 'target-size': { enabled: true } }, resultTypes: ['violations'] };

/** `runOnly` limits the analysis to the rules with those ids. */
export async function expectAccessible(page, { description = page.url(), runOnly } = {}) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // Colours in the middle of a transition have less contrast than their final values.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  if (await page.evaluate(() => !window.axe)) await page.evaluate(`${axe.source};undefined`);

  const violations = await page.evaluate(
    async (options) =>
      (await window.axe.run(options)).violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    { ...AXE_OPTIONS, runOnly },
  );
  expect.soft(violations, description).toEqual([]);
}
