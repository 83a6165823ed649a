import * as en from '@/i18n/locales/en';

import { generateEmail } from '../support/apiClient';
import { enterMailedCode, getButton, getVisibleText, pressDigits, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a newly registered clinic has 14 trial days and an empty Today', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/');
  await getButton(page, 'Register clinic').click();
  await page.getByLabel('Clinic name').fill('Marmara Clinic');
  await page.getByLabel('Your name').fill('Selin Aydın');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await getButton(page, 'Continue').click();

  await enterMailedCode(page, email);

  await expect(getVisibleText(page, 'Free trial · 14 days left')).toBeVisible();
  await expect(getVisibleText(page, 'Nothing recorded yet')).toBeVisible();
});

test('every list of a new clinic has an empty state', async ({ page, admin }) => {
  const expectedTexts = {
    '/patients': en.patients.empty.title,
    '/calendar': new RegExp(en.appointments.calendar.empty),
    '/reports': en.reports.empty.title,
    '/transactions': en.transactions.empty.title,
    '/shortcuts': en.shortcuts.empty.title,
    '/recurring-rules': en.recurringRules.empty.title,
  };
  await signIn(page, admin);

  for (const [path, expectedText] of Object.entries(expectedTexts)) {
    await page.goto(path);
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  }
});

test('each currency is totalled on its own', async ({ page, admin }) => {
  await signIn(page, admin);

  for (const [type, currency, amount] of [
    ['Income', 'Euro', '100'],
    ['Expense', 'US dollar', '50'],
  ]) {
    await getButton(page, 'New transaction').click();
    await page.getByRole('radio', { name: type }).click();
    await getButton(page, /^Currency/).click();
    await page.getByRole('radio', { name: currency }).click();
    await pressDigits(page, amount);
    await getButton(page, 'Save').click();
  }

  await expect(page.getByLabel('EUR: income €100, expense €0, net €100')).toBeVisible();
  await expect(page.getByLabel('USD: income $0, expense $50, net −$50')).toBeVisible();
  await expect(page.getByLabel(/: income /)).toHaveCount(2);
});

test("an assistant's entry reaches the administrator without a refresh", async ({
  page,
  secondPage,
  admin,
  assistant,
}) => {
  await admin.createShortcut();
  await signIn(page, admin);
  await signIn(secondPage, assistant);

  await getButton(secondPage, /^Consultation/).click();
  await getButton(secondPage, 'Save').click();

  await expect(getButton(page, /by Elif \+₺1,500/)).toBeVisible();
});

test('leaving a changed entry asks before discarding it', async ({ page, admin }) => {
  await signIn(page, admin);
  await getButton(page, 'New transaction').click();
  await pressDigits(page, '5');
  await getButton(page, 'Close').click();

  await getButton(page, 'Discard').click();

  await expect(getVisibleText(page, 'Nothing recorded yet')).toBeVisible();
});

test('a second tap on a tab scrolls its screen to the top', async ({ page, admin }) => {
  for (let index = 0; index < 10; index += 1) {
    await admin.createTransaction();
  }
  await signIn(page, admin);
  await getButton(page, 'See all').waitFor();
  await getButton(page, /^Set up rent and salaries/).scrollIntoViewIfNeeded();
  const trialBanner = getVisibleText(page, /^Free trial/);
  await expect(trialBanner).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Today' }).click();

  await expect(trialBanner).toBeInViewport();
});
