export const sync = {
  status: { pending: 'Pending sync', deleting: 'Deleted · pending sync', rejected: 'Not saved' },
  offlineWithCount_one: 'Offline · {{count}} entry waiting',
  offlineWithCount_other: 'Offline · {{count}} entries waiting',
  rejectedCount_one: '{{count}} entry needs your attention',
  rejectedCount_other: '{{count}} entries need your attention',
  unsent: {
    title: 'Unsent entries', rejected: 'Needs your attention', pending: 'Pending sync',
    offlineMessage: 'Entries are kept on this phone and sent in order when the connection returns.',
    empty: { title: 'Everything is sent', message: 'Entries made without a connection wait here until they reach the clinic.' },
    review: 'Review', discard: 'Discard',
    discardTitle: 'Discard this entry?', discardMessage: 'It exists only on this phone, so it will be lost for good.',
  },
  mutations: {
    transaction: { create: 'New transaction', update: 'Transaction edited', delete: 'Transaction deleted' },
    patient: { create: 'New patient', update: 'Patient edited', delete: 'Patient deleted' },
    appointment: { create: 'New appointment', update: 'Appointment edited', delete: 'Appointment deleted' },
    charge: { create: 'New agreed price', update: 'Agreed price edited', delete: 'Agreed price deleted' },
    photo: 'Photo deleted', profile: 'Profile or preferences changed',
  },
  signedOut: { title_one: '{{count}} entry on this phone is not sent yet', title_other: '{{count}} entries on this phone are not sent yet', message: 'Whoever entered them must sign in again to send them.' },
  conflict: {
    title: 'A teammate changed this too', message: '{{name}} was changed before your edit arrived. Choose what to keep.',
    mine: 'Yours', theirs: 'Teammate’s', both: 'Keep both', empty: 'Empty', submit: 'Keep selected', later: 'Decide later',
  },
  fields: { status: 'Status', reminder: 'Reminder', yes: 'Yes', no: 'No' },
};
