import { describeBacklog, describeNotification } from '@/i18n/notificationText';
import { useSettingsStore } from '@/stores/settings';

import { buildAppointment } from '../support/appointments';
import {
  buildReminderNotification,
  buildScheduleNotification,
  buildSummaryNotification,
  buildTransactionNotification,
} from '../support/notifications';

const TIME_ZONE = 'Europe/Istanbul';
const income = buildTransactionNotification();
const move = buildScheduleNotification('moved');
const reminder = buildReminderNotification(buildAppointment());
const emptySummary = buildSummaryNotification();

it.each([
  ['en', '₺1,500 income', 'Consultation · Cash · by Elif', income],
  ['tr', '₺1.500 gelir', 'Consultation · Nakit · Elif', income],
  ['en', 'Surgery rescheduled', 'Mon, 25 Jan · 00:30–03:00 · by Elif', move],
  ['tr', 'Ameliyat zamanı değişti', '25 Oca Pzt · 00:30–03:00 · Elif', move],
  ['en', 'Consultation reminder', 'Fri, 22 Jan · 10:00–11:00', reminder],
  ['tr', 'Muayene hatırlatması', '22 Oca Cum · 10:00–11:00', reminder],
  ['en', 'End of day · 22 Jan', 'No transactions were recorded.', emptySummary],
  ['tr', 'Gün sonu · 22 Oca', 'Hiç işlem kaydedilmedi.', emptySummary],
] as const)('renders in %s: %s', (locale, title, body, notification) => {
  useSettingsStore.setState({ locale });

  expect(describeNotification(notification, TIME_ZONE)).toEqual({ title, body });
});

it('gives each currency of a summary its own line', () => {
  const summary = buildSummaryNotification({
    totals: [
      { currency: 'TRY', income: '1000.00', expense: '1200.50', net: '-200.50' },
      { currency: 'EUR', income: '1000.00', expense: '0.00', net: '1000.00' },
    ],
  });

  expect(describeNotification(summary, TIME_ZONE).body.split('\n')).toEqual([
    'Income ₺1,000 · Expense ₺1,200.50 · Net −₺200.50',
    'Income €1,000 · Expense €0 · Net €1,000',
  ]);
});

it('attributes the action of a deleted account to a former member', () => {
  const notification = buildTransactionNotification({ actor_name: null, shortcut_label: null });

  expect(describeNotification(notification, TIME_ZONE).body).toBe('Cash · Former member');
});

it('counts a backlog by type', () => {
  expect(describeBacklog([income, move, income])).toEqual({
    title: '3 new notifications',
    body: '2 transactions · 1 schedule change',
  });
});
