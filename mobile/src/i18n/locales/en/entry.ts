export const entry = {
  title: 'New transaction',
  noteTitle: 'Add a note',
  operation: { prompt: 'What is it for?', placeholder: 'For example, Consultation' },
  patient: {
    choose: 'Choose patient',
    optional: 'Optional',
    remove: 'Remove patient',
    balanceNotLoaded: 'Balance not loaded yet',
  },
  time: {
    title: 'Date and time',
    now: 'Now',
    outOfRange: 'Choose a time from 2000 up to 24 hours from now.',
  },
  saved: { income: '{{amount}} income saved', expense: '{{amount}} expense saved' },
};
