export const sync = {
  status: { pending: 'Pending sync', deleting: 'Deleted · pending sync', rejected: 'Not saved' },
  offlineWithCount_one: 'Offline · {{count}} entry waiting',
  offlineWithCount_other: 'Offline · {{count}} entries waiting',
  rejectedCount_one: '{{count}} entry needs your attention',
  rejectedCount_other: '{{count}} entries need your attention',
};
