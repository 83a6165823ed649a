import { getButton, getVisibleText, pressDigits, signIn } from '../support/app';
import { runSql } from '../support/database';
import { expect, test } from '../support/fixtures';
import { openMoreRow, signInAndOpenMoreRow } from '../support/more';
import { goOffline, goOnline } from '../support/network';

const DARK_THEME_TEXT_COLOR = 'rgb(242, 244, 247)';

test('Turkish and the dark theme apply to every tab after a restart', async ({ page, admin }) => {
  await signInAndOpenMoreRow(page, admin, 'Language and theme');
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await page.getByRole('radio', { name: 'Koyu' }).click();
  await page.getByRole('radio', { name: 'Koyu', checked: true }).waitFor();

  await page.goto('/');

  for (const name of ['Bugün', 'Hastalar', 'Takvim', 'Raporlar', 'Diğer']) {
    await page.getByRole('tab', { name }).click();
    const heading = page.getByRole('heading', { name, exact: true }).first();
    await expect(heading).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  }
});

test('a language chosen offline survives a restart and is sent later', async ({ page, admin }) => {
  await signInAndOpenMoreRow(page, admin, 'Language and theme');
  await goOffline(page);
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await page.getByRole('heading', { name: 'Dil ve tema' }).waitFor();
  await page.reload();
  await page.getByRole('heading', { name: 'Dil ve tema' }).waitFor();

  await goOnline(page);

  await expect
    .poll(() => admin.sendRequest('GET', '/me'))
    .toMatchObject({ member: { locale: 'tr' } });
});

test('clinic settings are stored', async ({ page, admin }) => {
  await signInAndOpenMoreRow(page, admin, 'Clinic settings');
  await page.getByRole('textbox', { name: 'Clinic name' }).fill('Donau Clinic');
  await getButton(page, /^Time zone/).click();
  await page.getByRole('searchbox').fill('austria');
  await page.getByRole('radio', { name: 'Vienna, Austria' }).click();
  await page.getByRole('radio', { name: '€ EUR' }).click();
  await page.getByRole('switch', { name: 'Turkish lira' }).click();

  await getButton(page, 'Save').click();

  await getVisibleText(page, 'Administrator · Donau Clinic').waitFor();
  expect(await admin.sendRequest('GET', '/me')).toMatchObject({
    clinic: {
      time_zone: 'Europe/Vienna',
      default_currency: 'EUR',
      enabled_currencies: ['EUR', 'USD', 'GBP'],
    },
  });
});

test('signing out ends the session on the server', async ({ page, admin }) => {
  const listSessions = () =>
    runSql('SELECT id FROM auth_sessions WHERE clinic_id = $1', [admin.me.clinic.id]);
  const previousSessions = await listSessions();

  await signInAndOpenMoreRow(page, admin, 'Sign out');

  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect.poll(listSessions).toEqual(previousSessions);
});

test('an entry left unsent at sign-out is sent after the next sign-in', async ({ page, admin }) => {
  await signIn(page, admin);
  await getButton(page, 'New transaction').click();
  await pressDigits(page, '75');
  await goOffline(page);
  await getButton(page, 'Save').click();
  await openMoreRow(page, 'Sign out');
  await getButton(page, 'Sign out anyway').click();
  await getButton(page, 'Send me a code').waitFor();
  await goOnline(page);

  await signIn(page, admin);

  await expect.poll(() => admin.listItems('/transactions')).toMatchObject([{ amount: '75.00' }]);
});
