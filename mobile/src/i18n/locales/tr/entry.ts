export const entry = {
  title: 'Yeni işlem',
  noteTitle: 'Not ekleyin',
  operation: { prompt: 'Ne için?', placeholder: 'Örneğin Muayene' },
  patient: {
    choose: 'Hasta seçin',
    optional: 'İsteğe bağlı',
    remove: 'Hastayı kaldır',
    balanceNotLoaded: 'Bakiye henüz yüklenmedi',
  },
  time: {
    title: 'Tarih ve saat',
    now: 'Şimdi',
    outOfRange: 'Tarih 2000 yılından önce ya da 24 saatten daha ileride olamaz.',
  },
  saved: { income: '{{amount}} gelir kaydedildi', expense: '{{amount}} gider kaydedildi' },
};
