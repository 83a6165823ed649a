import { generateEmail, listMails } from '../support/apiClient';
import { enterMailedCode, getButton, getVisibleText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { signInAndOpenMoreRow } from '../support/more';

test('an invited assistant gets a mail and signs in, in the chosen language', async ({
  page,
  secondPage,
  admin,
}) => {
  const email = generateEmail('elif');
  await signInAndOpenMoreRow(page, admin, 'Staff');
  await getButton(page, 'Invite an assistant').click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Elif Demir');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await getButton(page, 'Send invitation').click();
  await getButton(page, `Elif Demir ${email} Invited`).waitFor();

  await secondPage.goto('/sign-in');
  await secondPage.getByRole('textbox').fill(email);
  await getButton(secondPage, 'Send me a code').click();
  await enterMailedCode(secondPage, email);

  expect((await listMails(email))[0].body).toContain('Marmara Clinic sizi');
  await expect(secondPage.getByRole('tab', { name: 'Bugün' })).toBeVisible();
  await expect(getButton(page, `Elif Demir ${email}`)).toBeVisible();
});

test('a deactivated member returns to Sign-in and their records keep their name', async ({
  page,
  secondPage,
  admin,
  assistant,
}) => {
  await assistant.createTransaction();
  await signIn(secondPage, assistant);
  await signInAndOpenMoreRow(page, admin, 'Staff');
  await getButton(page, /^Elif Demir/).click();

  await getButton(page, /^Deactivate Ends/).click();
  await getButton(page, 'Deactivate').click();

  await expect(getVisibleText(secondPage, /^You were signed out/)).toBeVisible();
  await page.goto('/');
  await expect(getButton(page, /by Elif.*\+₺1,500/)).toBeVisible();
});
