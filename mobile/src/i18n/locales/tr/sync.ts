export const sync = {
  status: {
    pending: 'Eşitleme bekliyor',
    deleting: 'Silindi · eşitleme bekliyor',
    rejected: 'Kaydedilemedi',
  },
  offlineWithCount_one: 'Çevrimdışı · {{count}} kayıt bekliyor',
  offlineWithCount_other: 'Çevrimdışı · {{count}} kayıt bekliyor',
  rejectedCount_one: '{{count}} kayıt kontrolünüzü bekliyor',
  rejectedCount_other: '{{count}} kayıt kontrolünüzü bekliyor',
};
