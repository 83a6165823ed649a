import { getButton, getVisibleText } from '../support/app';
import { expireTrial } from '../support/database';
import { openMoreRow } from '../support/more';
import { goOffline } from '../support/network';
import { test } from '../support/screenshots';

test('the menu, the profile and the appearance', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await openMoreRow(page, t('more.appearance.title'));
  await captureScreen('more-appearance');

  await getButton(page, t('common.back')).click();
  await getButton(page, `${t('staff.title')} 3`).waitFor();
  await captureScreen('more');

  await getButton(page, /^Selin Aydın/).click();
  await captureScreen('more-profile');
});

test('as an assistant', async ({ page, t, assistant, openApp, captureScreen }) => {
  await openApp(assistant);
  await openMoreRow(page, t('more.clinic.title'));
  await getVisibleText(page, /, Türkiye$/).waitFor();
  await captureScreen('clinic-assistant');

  await getButton(page, t('common.close')).click();
  await goOffline(page);
  await getButton(page, /^Elif Demir/).click();
  await page.getByRole('textbox').fill('Elif Nur Demir Karahasanoğlu Yıldırım');
  await getButton(page, t('common.save')).click();
  await getButton(page, /^Elif Nur/).waitFor();
  await captureScreen('more-assistant-offline');

  await getButton(page, t('more.signOut.action')).click();
  await captureScreen('more-sign-out');
});

test('clinic settings', async ({ page, t, admin, openApp, captureScreen }) => {
  await admin.sendRequest('PATCH', '/clinic', { enabled_currencies: ['TRY', 'EUR', 'GBP'] });
  await openApp(admin);
  await openMoreRow(page, t('more.clinic.title'));
  await getButton(page, /, Türkiye$/).waitFor();
  await captureScreen('clinic');

  await getButton(page, /, Türkiye$/).click();
  await captureScreen('clinic-time-zones');

  await page.getByRole('searchbox').fill('atlantis');
  await captureScreen('clinic-time-zones-no-results');

  await expireTrial(admin.me.clinic.id);
  await page.reload();
  await getButton(page, new RegExp(`^${t('common.readOnly.title')}`)).waitFor();
  await captureScreen('clinic-read-only');
});

test('a conflict in the clinic settings', async ({ page, t, admin, openApp, captureScreen }) => {
  await openApp(admin);
  await openMoreRow(page, t('more.clinic.title'));
  await page.getByRole('textbox').fill('Marmara Estetik ve Saç Ekim Merkezi');
  await page.getByRole('radio', { name: '€ EUR' }).click();
  await admin.sendRequest('PATCH', '/clinic', { name: 'Marmara', enabled_currencies: ['TRY'] });
  await getButton(page, t('common.save')).click();
  await getVisibleText(page, t('sync.conflict.title')).waitFor();
  await captureScreen('clinic-conflict');
});
