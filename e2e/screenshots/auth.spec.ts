import { ApiClient } from '../support/apiClient';
import { enterMailedCode, getButton, getVisibleText } from '../support/app';
import { test } from '../support/screenshots';

test('sign-in', async ({ page, t, admin, captureScreen }) => {
  const { email } = admin.me.member;
  await ApiClient.registerClinic({ name: 'Ege Estetik', email });
  await page.goto('/');
  await getButton(page, t('auth.sendCode')).waitFor();
  await captureScreen('auth-sign-in');

  await page.route(
    '**/auth/code',
    (route) => route.fulfill({ status: 503, json: { code: 'mail_unavailable', message: '' } }),
    { times: 1 },
  );
  await page.getByRole('textbox').fill(email);
  await getButton(page, t('auth.sendCode')).click();
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('auth-mail-failed');

  await getButton(page, t('common.tryAgain')).click();
  await page.getByLabel(t('auth.code.label')).fill('481');
  await captureScreen('auth-code');

  await page.getByLabel(t('auth.code.label')).fill('481000');
  await getVisibleText(page, t('errors.codes.invalid_code')).waitFor();
  await captureScreen('auth-code-wrong');

  await enterMailedCode(page, email);
  await getButton(page, 'Ege Estetik').waitFor();
  await captureScreen('auth-clinic-choice');
});

test('registration', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await getButton(page, t('auth.register.title')).click();
  await captureScreen('auth-register');

  await getButton(page, t('common.continue')).click();
  await captureScreen('auth-register-errors');
});
