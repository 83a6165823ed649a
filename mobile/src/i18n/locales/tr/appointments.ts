export const appointments = {
  kinds: { consultation: 'Muayene', surgery: 'Ameliyat' },
  statuses: {
    scheduled: 'Planlandı',
    completed: 'Tamamlandı',
    no_show: 'Gelmedi',
    cancelled: 'İptal edildi',
  },
  reminders: {
    0: 'Başlangıçta',
    15: '15 dakika önce',
    60: '1 saat önce',
    1440: '1 gün önce',
  },
};
