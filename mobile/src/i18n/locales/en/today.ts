export const today = {
  activityLog: 'Activity log',
  shortcuts: 'Shortcuts',
  latest: 'Latest',
  totalsLabel: '{{currency}}: income {{income}}, expense {{expense}}, net {{net}}',
  partialTotals: 'Only this phone’s entries so far. The team’s are added once they load.',
  trialDaysLeft_one: 'Free trial · {{count}} day left',
  trialDaysLeft_other: 'Free trial · {{count}} days left',
  trialEndsToday: 'Free trial · ends today',
  firstRun: {
    title: 'Nothing recorded yet',
    message: 'Today’s income and expenses show up here as your team records them.',
  },
  emptyDay: { title: 'Nothing recorded today', message: 'Totals appear with the first entry.' },
  offlineDay: {
    title: 'Today’s totals haven’t loaded',
    message: 'You can keep recording while offline.',
  },
  setup: {
    title: 'Get started',
    shortcut: { title: 'Add your first shortcut', message: 'Record a payment in two taps' },
    assistant: { title: 'Invite an assistant', message: 'Work on the same records' },
    rule: { title: 'Set up rent and salaries', message: 'Recorded for you on their day' },
  },
};
