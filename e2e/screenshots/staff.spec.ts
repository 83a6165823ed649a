import { generateEmail } from '../support/apiClient';
import { getButton, getVisibleText } from '../support/app';
import { expireTrial, runSql } from '../support/database';
import { openMoreRow } from '../support/more';
import { test } from '../support/screenshots';

test('the first invitation', async ({ page, t, admin, openApp, captureScreen }) => {
  await openApp(admin);
  await openMoreRow(page, t('staff.title'));
  await getVisibleText(page, t('staff.empty.title')).waitFor();
  await captureScreen('staff-empty');

  await getButton(page, t('staff.invite.title')).click();
  await captureScreen('staff-invite');

  await page.getByRole('textbox', { name: t('staff.invite.name') }).fill('Elif Demir');
  await page.getByRole('textbox', { name: t('common.email') }).fill(admin.me.member.email);
  await getButton(page, t('staff.invite.submit')).click();
  await getVisibleText(page, t('errors.codes.email_in_use')).waitFor();
  await captureScreen('staff-invite-error');
});

test('members in each state', async ({ page, t, admin, assistant, openApp, captureScreen }) => {
  const inviteMember = (name: string, localPart: string) =>
    admin.createRecord('/members', { name, email: generateEmail(localPart) });
  await inviteMember('Can Yılmaz', 'can');
  const failed = await inviteMember('Zeynep Nur Karahasanoğlu Yıldırım', 'zeynep.karahasanoglu');
  const deactivated = await inviteMember('Mert Koç', 'mert');
  await runSql('UPDATE members SET invitation_failed = true WHERE id = $1', [failed.id]);
  await admin.sendRequest('PATCH', `/members/${deactivated.id}`, { active: false });
  await openApp(admin);
  await openMoreRow(page, t('staff.title'));
  await getButton(page, /^Mert/).waitFor();
  await captureScreen('staff');

  for (const [state, name] of Object.entries({
    'last-admin': /^Selin/,
    invited: /^Can/,
    'invitation-failed': /^Zeynep/,
    deactivated: /^Mert/,
    active: /^Elif/,
  })) {
    await getButton(page, name).click();
    await captureScreen(`member-${state}`);
    await getButton(page, t('common.back')).click();
  }

  await expireTrial(admin.me.clinic.id);
  await page.goto(`/staff/${assistant.me.member.id}`);
  await getButton(page, new RegExp(`^${t('common.readOnly.title')}`)).waitFor();
  await captureScreen('member-read-only');

  await getVisibleText(page, t('staff.actions.deactivate.label')).click();
  await captureScreen('member-deactivation');
});

test('as an assistant', async ({ page, t, assistant, openApp, captureScreen }) => {
  await openApp(assistant);
  await openMoreRow(page, t('staff.title'));
  await getVisibleText(page, 'Selin Aydın').waitFor();
  await captureScreen('staff-assistant');
});
