import { getButton, getVisibleText, pressDigits } from '../support/app';
import { expect, test } from '../support/fixtures';
import { signInAndOpenMoreRow } from '../support/more';
import { pickFieldValue } from '../support/pickers';
import { createRule } from '../support/reports';

test('a monthly rule on day 31 generates a transaction on the last day of February', async ({
  page,
  admin,
}) => {
  await signInAndOpenMoreRow(page, admin, 'Recurring rules');
  await getButton(page, 'Add rule').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rent');
  await getButton(page, /^Amount/).click();
  await pressDigits(page, '24000');
  await getButton(page, 'Done').click();
  await pickFieldValue(page, 'Starts', '2025-01-01');
  await pickFieldValue(page, 'Ends', '2025-03-31');
  await getButton(page, /^Due day/).click();
  await page.getByRole('radio', { name: 'Monthly, day 31' }).click();

  await getButton(page, 'Save').click();

  await getButton(page, /^Rent/).click();
  await getButton(page, 'View its transactions').click();
  await expect(getVisibleText(page, 'Friday, 28 February 2025')).toBeVisible();
});

test('a paused rule loses its next date', async ({ page, admin }) => {
  await createRule(admin);
  await signInAndOpenMoreRow(page, admin, 'Recurring rules');
  await getButton(page, /^Rent.*Next: 1 /).click();

  await page.getByRole('switch', { name: 'Pause' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Rent.*Paused$/)).toBeVisible();
});
