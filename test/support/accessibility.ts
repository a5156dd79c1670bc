import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** axe's default rules, and the one for WCAG 2.2 that it disables by default. */
const AXE_OPTIONS = { rules: { 'target-size': { enabled: true } }, resultTypes: ['violations'] };

/** `runOnly` limits the analysis to the rules with those ids. */
export async function expectAccessible(page, { description = page.url(), runOnly } = {}) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // Colours in the middle of a transition have less contrast than their final values.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  // The default mode opens a second page for each analysis, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .options({ ...AXE_OPTIONS, runOnly })
    .setLegacyMode()
    .analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      description,
    )
    .toEqual([]);
}
