export const notifications = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, unread',
  unread: 'Unread',
  empty: {
    title: 'No notifications yet',
    message: 'Your team’s entries, schedule changes and reminders show up here.',
    action: 'Choose notifications',
  },

  transaction: { income: '{{amount}} income', expense: '{{amount}} expense' },
  scheduleChange: {
    created: '{{kind}} booked',
    moved: '{{kind}} rescheduled',
    updated: '{{kind}} updated',
    deleted: '{{kind}} deleted',
    completed: '{{kind}} completed',
    no_show: '{{kind}}: no-show',
    cancelled: '{{kind}} cancelled',
  },
  reminder: '{{kind}} reminder',
  summary: {
    title: 'End of day · {{date}}',
    totals: 'Income {{income}} · Expense {{expense}} · Net {{net}}',
    empty: 'No transactions were recorded.',
  },
  backlog: {
    title: '{{count}} new notifications',
    new_transaction_one: '{{count}} transaction',
    new_transaction_other: '{{count}} transactions',
    schedule_change_one: '{{count}} schedule change',
    schedule_change_other: '{{count}} schedule changes',
    reminders_one: '{{count}} reminder',
    reminders_other: '{{count}} reminders',
    end_of_day_one: '{{count}} end-of-day summary',
    end_of_day_other: '{{count}} end-of-day summaries',
  },

  channels: {
    new_transaction: 'New transactions',
    end_of_day: 'End-of-day summary',
    schedule_change: 'Schedule changes',
    reminders: 'Appointment reminders',
    backlog: 'Missed notifications',
  },
  preferences: {
    title: 'Notification preferences',
    groups: { money: 'Income and expenses', schedule: 'Calendar' },
    hints: {
      new_transaction: 'When a teammate records income or an expense',
      end_of_day: 'The day’s totals in each currency, at 20:00',
      schedule_change: 'When a teammate books, changes or cancels',
      reminders: 'At the time chosen for each appointment',
    },
    footnote:
      'Notifications never name a patient. While Vezne is closed, reminders still appear; the others can arrive late.',
  },
  permission: {
    title: 'Turn on notifications',
    message: 'Get reminders and your team’s entries on this phone. They never name a patient.',
    allow: 'Turn on',
  },
  denied: {
    title: 'Notifications are off on this phone',
    message: 'Allow them in Settings to get reminders and your team’s entries.',
  },
  exactAlarms: {
    title: 'Reminders may arrive late',
    message: 'Allow “Alarms & reminders” so that they appear on time.',
  },
};
