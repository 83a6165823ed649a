import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildError, server } from '../fakes/server';
import { buildShortcut } from '../support/builders';
import { pressButton, pressButtons } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const CONSULTATION = buildShortcut({ id: 'consultation' });
const EDIT_PATH = '/shortcuts/consultation/edit';
const PATCH_ROUTE = 'PATCH /shortcuts/consultation';
const ORDER_ROUTE = 'PUT /shortcuts/order';

beforeEach(() => {
  server.shortcuts.add({ ...CONSULTATION }, buildShortcut({ id: 'botox', label: 'Botox' }));
});

function listBodies(route: string) {
  return server.listRequests(route).map(({ body }) => body);
}

function blockRoute(route: string) {
  server.setHandler(route, () => new Promise(() => undefined));
}

async function enterLabel(label: string) {
  await fireEvent.changeText(await screen.findByLabelText('Name'), label);
}

async function selectOptions(...names: (string | RegExp)[]) {
  for (const name of names) {
    await userEvent.press(await screen.findByRole('radio', { name }));
  }
}

async function moveShortcut(label: string, actionName: 'moveUp' | 'moveDown') {
  const handle = await screen.findByLabelText(`Reorder ${label}`);
  await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
}

function listHandleLabels() {
  return screen.getAllByLabelText(/^Reorder /).map((handle) => handle.props['aria-label']);
}

describe('a new shortcut', () => {
  it('is stored with every chosen field', async () => {
    await renderApp('/shortcuts/new');
    await enterLabel(' Airport pickup ');
    await selectOptions('Expense', '€ EUR', 'Card');
    await pressButtons(/^Amount:/, '4', 'Decimal point', '5', 'Done', 'Icon and colour');
    await selectOptions('Plane', 'Teal');
    await pressButton('Done');

    await pressButton('Save');

    expect(listBodies('POST /shortcuts')).toEqual([
      {
        id: expect.any(String),
        label: 'Airport pickup',
        type: 'expense',
        amount: '4.50',
        currency: 'EUR',
        payment_method: 'card',
        icon: 'plane',
        color: 'teal',
      },
    ]);
  });

  it('needs a name and an amount', async () => {
    await renderApp('/shortcuts/new');

    await pressButton('Save');

    expect(await screen.findByText('Enter a name for the shortcut.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
  });

  it('cannot be saved offline', async () => {
    await renderApp('/shortcuts/new');

    await act(() => onlineManager.setOnline(false));

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('an edit', () => {
  it('shows in the preview', async () => {
    await renderApp(EDIT_PATH);

    await enterLabel('Supplies');
    await selectOptions('Expense');

    expect(screen.getByLabelText('Preview')).toHaveTextContent('Supplies−₺1,500');
  });

  it('sends only the changed field', async () => {
    await renderApp(EDIT_PATH);
    await enterLabel('Muayene');

    await pressButton('Save');

    expect(listBodies(PATCH_ROUTE)).toEqual([
      { label: 'Muayene', expected_values: { label: 'Consultation' } },
    ]);
  });

  it('shows in the list before the refetch completes', async () => {
    await renderApp('/shortcuts');
    await pressButton(/^Consultation/);
    await enterLabel('Muayene');
    blockRoute('GET /shortcuts');

    await pressButton('Save');

    await waitFor(() => expect(listHandleLabels()).toEqual(['Reorder Muayene', 'Reorder Botox']));
  });

  it('is discarded without a question when the shortcut is removed', async () => {
    await renderApp('/shortcuts');
    await pressButton(/^Consultation/);
    await enterLabel('Muayene');

    await pressButtons('Remove shortcut', 'Remove');

    await screen.findByRole('button', { name: /^Botox/ });
    expect(screen.queryByRole('button', { name: /^Consultation/ })).toBeNull();
  });
});

describe('a conflict on the label and the payment method', () => {
  beforeEach(async () => {
    const conflict = buildError(409, 'edit_conflict', {
      conflicting_fields: ['label', 'payment_method'],
      current_record: { ...CONSULTATION, label: 'Check-up', payment_method: 'transfer' },
    });
    server.setHandler(PATCH_ROUTE, (_request, applyDefault) =>
      listBodies(PATCH_ROUTE).length === 1 ? conflict : applyDefault(),
    );
    await renderApp(EDIT_PATH);
    await enterLabel('Muayene');
    await selectOptions('Card');
    await pressButton('Save');
  });

  it('overwrites only the field whose own value is chosen', async () => {
    await selectOptions(/^Yours ?Muayene/, /^Teammate’s ?Transfer/);

    await pressButton('Keep selected');

    expect(listBodies(PATCH_ROUTE)[1]).toEqual({
      label: 'Muayene',
      expected_values: { label: 'Check-up' },
    });
  });

  it('needs a choice for each field', async () => {
    await selectOptions(/^Yours ?Muayene/);

    expect(screen.getByRole('button', { name: 'Keep selected' })).toBeDisabled();
  });

  it('returns to the unsaved input after Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Muayene');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('reordering with a screen reader', () => {
  it('shows the new order before the server responds', async () => {
    blockRoute(ORDER_ROUTE);
    await renderApp('/shortcuts');

    await moveShortcut('Consultation', 'moveDown');

    expect(listHandleLabels()).toEqual(['Reorder Botox', 'Reorder Consultation']);
  });

  it('sends a second order only after the first one completes', async () => {
    blockRoute(ORDER_ROUTE);
    await renderApp('/shortcuts');

    await moveShortcut('Botox', 'moveUp');
    await moveShortcut('Botox', 'moveDown');

    expect(listBodies(ORDER_ROUTE)).toEqual([{ shortcut_ids: ['botox', 'consultation'] }]);
  });

  it('does not move the first shortcut up', async () => {
    await renderApp('/shortcuts');

    await moveShortcut('Consultation', 'moveUp');

    expect(listBodies(ORDER_ROUTE)).toEqual([]);
  });
});
