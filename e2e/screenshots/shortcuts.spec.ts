import { getButton, getVisibleText } from '../support/app';
import { startTouchDrag } from '../support/gestures';
import { openMoreRow } from '../support/more';
import { goOffline } from '../support/network';
import { test } from '../support/screenshots';

test('the list and the editor', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await openMoreRow(page, t('shortcuts.title'));
  await getButton(page, /^Hair transplant \+/).waitFor();
  await captureScreen('shortcuts');

  // Less than half a row, so that the shared demo clinic keeps its order.
  const handle = getButton(page, t('shortcuts.reorder.handle', { label: 'Hair transplant' }));
  const endDrag = await startTouchDrag(handle, { x: 0, y: 30 });
  await captureScreen('shortcuts-dragging');
  await endDrag();

  await getButton(page, /^Hair transplant \+/).click();
  await captureScreen('shortcut-edit');

  await getButton(page, t('shortcuts.appearance')).click();
  await captureScreen('shortcut-appearance');

  await getButton(page, t('common.done')).click();
  await getButton(page, t('shortcuts.remove.action')).click();
  await captureScreen('shortcut-removal');
});

test('the first shortcut', async ({ page, t, admin, openApp, captureScreen }) => {
  await openApp(admin);
  await openMoreRow(page, t('shortcuts.title'));
  await getVisibleText(page, t('shortcuts.empty.title')).waitFor();
  await captureScreen('shortcuts-empty');

  await getButton(page, t('shortcuts.add')).click();
  await getButton(page, t('common.save')).click();
  await captureScreen('shortcut-new-errors');
});

test('a conflict, then offline', async ({ page, t, admin, openApp, captureScreen }) => {
  const label = 'Rinoplasti ve septoplasti (genel anestezi dahil)';
  const { id } = await admin.createShortcut({ amount: '1250000.50', payment_method: 'transfer' });
  await openApp(admin);
  await openMoreRow(page, t('shortcuts.title'));
  await getButton(page, /^Consultation/).click();
  await page.getByRole('textbox').fill('Rinoplasti');
  await admin.sendRequest('PATCH', `/shortcuts/${id}`, { label });
  await getButton(page, t('common.save')).click();
  await page.getByRole('radio', { name: t('sync.conflict.theirs') }).click();
  await captureScreen('shortcut-conflict');

  await getButton(page, t('sync.conflict.submit')).click();
  await getButton(page, /^Rinoplasti ve/).waitFor();
  await goOffline(page);
  await getVisibleText(page, t('common.needsConnection')).waitFor();
  await captureScreen('shortcuts-offline');
});

test('loading, then a load failure', async ({ page, t, admin, openApp, captureScreen }) => {
  await page.route(/\/shortcuts\?/, () => undefined);
  await openApp(admin);
  await openMoreRow(page, t('shortcuts.title'));
  await captureScreen('shortcuts-loading');

  await page.route(/\/shortcuts\?/, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('shortcuts-error');
});
