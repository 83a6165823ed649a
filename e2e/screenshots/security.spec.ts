import type { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText, pressDigits } from '../support/app';
import { runSql } from '../support/database';
import { goOffline } from '../support/network';
import { test } from '../support/screenshots';
import { addVirtualAuthenticator, enableAppLock } from '../support/security';

const LIST_URL_PATTERN = /\/me\/(passkeys|sessions)\?/;

async function renameDevices(member: ApiClient, deviceName: string) {
  await runSql('UPDATE auth_sessions SET device_name = $1 WHERE member_id = $2', [
    deviceName,
    member.me.member.id,
  ]);
}

// Runs before the captureScreen fixture, whose safe area a later DevTools session would reset.
test.beforeEach(({ page }) => addVirtualAuthenticator(page));

test('passkey sign-in without a passkey', async ({ page, t, captureScreen }) => {
  await page.goto('/sign-in');
  await getButton(page, t('security.passkeys.signIn')).click();
  await getVisibleText(page, t('security.passkeys.fallbackTitle')).waitFor();
  await captureScreen('security-passkey-fallback');
});

test('passkeys and devices', async ({ page, t, admin, openApp, captureScreen }) => {
  await admin.createTransaction();
  await renameDevices(admin, 'Samsung Galaxy S26 Ultra');
  await openApp(admin);
  const addButton = getButton(page, t('security.passkeys.add'));
  await addButton.evaluate((element) => element.scrollIntoView());
  await captureScreen('security-passkey-offer');

  await addButton.click();
  await getVisibleText(page, t('security.passkeys.added')).waitFor();
  await page.goto('/security');
  await enableAppLock(page);
  await captureScreen('security');

  await getButton(page, t('security.deletion.clinic.action')).scrollIntoViewIfNeeded();
  await captureScreen('security-end');

  await getButton(page, /Samsung/).click();
  await captureScreen('security-device-sheet');

  await getButton(page, t('common.cancel')).click();
  await getVisibleText(page, t('security.lock.timeout')).click();
  await captureScreen('security-lock-timeout');
});

test('loading, failed and offline', async ({ page, t, assistant, openApp, captureScreen }) => {
  await openApp(assistant);
  await page.route(LIST_URL_PATTERN, () => undefined);
  await page.goto('/security');
  await page.getByRole('switch').waitFor();
  await captureScreen('security-loading');

  await page.route(LIST_URL_PATTERN, (route) => route.fulfill({ status: 400 }));
  await page.reload();
  await getVisibleText(page, t('errors.loadFailed')).nth(1).waitFor();
  await captureScreen('security-error');

  await page.unroute(LIST_URL_PATTERN);
  await goOffline(page);
  await page.reload();
  await getVisibleText(page, t('errors.notCached.title')).nth(1).waitFor();
  await captureScreen('security-offline');
});

test('lock screen and deletion with an unsent entry', async ({
  page,
  t,
  assistant,
  openApp,
  captureScreen,
}) => {
  await openApp(assistant);
  await goOffline(page);
  await getButton(page, t('entry.title')).click();
  await pressDigits(page, '5');
  await getButton(page, t('common.save')).click();
  await getButton(page, t('common.undo')).waitFor();
  await page.goto('/security/delete-account');
  await getVisibleText(page, t('common.offline')).waitFor();
  await captureScreen('security-delete-account-offline');

  await page.goto('/security');
  await enableAppLock(page);
  await page.reload();
  await getButton(page, t('security.lock.unlock')).waitFor();
  await captureScreen('security-lock');

  await getButton(page, t('more.signOut.action')).click();
  await captureScreen('security-lock-sign-out');
});

test('privacy and deletion', async ({ page, t, admin, openApp, captureScreen }) => {
  await openApp(admin);
  await page.goto('/security');
  await getButton(page, t('security.privacy.title')).click();
  await captureScreen('security-privacy');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('security.deletion.account.action')).click();
  await getVisibleText(page, t('security.deletion.lastAdmin.title')).waitFor();
  await captureScreen('security-delete-last-admin');

  await getButton(page, t('security.deletion.clinic.action')).click();
  await captureScreen('security-delete-clinic');

  await getButton(page, t('security.deletion.sendCode')).click();
  await page.getByLabel(t('auth.code.label')).fill('481000');
  await getButton(page, t('security.deletion.clinic.confirm')).click();
  await getVisibleText(page, t('errors.codes.invalid_code')).waitFor();
  await captureScreen('security-delete-code');
});
