import { expect } from '@playwright/test';

export function getCards(page) {
  return page.getByRole('link', { name: /Starting price/ });
}

export function getApplyButton(page) {
  return page.getByRole('button', { name: /^Apply/ });
}

export async function openFilters(page) {
  await page.goto('/');
  await page.getByRole('link', { name: /^Filters/ }).click();
}

/** Types `query` in the place field and selects the suggestion whose name contains `suggestion`. */
export async function selectPlace(page, query, suggestion) {
  await page.getByLabel('City, province or region').fill(query);
  await page.getByRole('button', { name: suggestion }).click();
}

export async function applyFilters(page) {
  await getApplyButton(page).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
