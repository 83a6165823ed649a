export const entry = {
  title: 'Yeni işlem',
  noteTitle: 'Not ekleyin',
  operation: { prompt: 'Ne için?', placeholder: 'Örneğin Muayene' },
  patient: { choose: 'Hasta seçin', optional: 'İsteğe bağlı', remove: 'Hastayı kaldır' },
  time: {
    title: 'Tarih ve saat',
    now: 'Şimdi',
    outOfRange: '2000 yılı ile 24 saat sonrası arasında bir zaman seçin.',
  },
  saved: { income: '{{amount}} gelir kaydedildi', expense: '{{amount}} gider kaydedildi' },
};
