import { expect, type Page } from '@playwright/test';

/** Set a date or time field through its picker sheet, in either language. */
export async function pickFieldValue(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.locator('input').fill(value);
  await sheet.getByRole('button').last().click();
  await expect(sheet.locator('input')).toBeHidden();
}
