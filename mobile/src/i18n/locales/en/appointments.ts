export const appointments = {
  kinds: { consultation: 'Consultation', surgery: 'Surgery' },
  statuses: {
    scheduled: 'Scheduled',
    completed: 'Completed',
    no_show: 'No-show',
    cancelled: 'Cancelled',
  },
  reminders: {
    0: 'At the start',
    15: '15 minutes before',
    60: '1 hour before',
    1440: '1 day before',
  },
};
