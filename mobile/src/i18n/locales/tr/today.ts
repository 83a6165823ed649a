export const today = {
  activityLog: 'Hareket geçmişi',
  shortcuts: 'Kısayollar',
  latest: 'Son işlemler',
  totalsLabel: '{{currency}}: gelir {{income}}, gider {{expense}}, net {{net}}',
  partialTotals: 'Şimdilik yalnızca bu telefondaki kayıtlar. Ekibin kayıtları yüklenince eklenir.',
  trialDaysLeft_one: 'Ücretsiz deneme · {{count}} gün kaldı',
  trialDaysLeft_other: 'Ücretsiz deneme · {{count}} gün kaldı',
  trialEndsToday: 'Ücretsiz deneme · bugün bitiyor',
  firstRun: {
    title: 'Henüz kayıt yok',
    message: 'Ekibiniz kaydettikçe bugünün gelir ve giderleri burada görünür.',
  },
  emptyDay: { title: 'Bugün henüz kayıt yok', message: 'Toplamlar ilk kayıtla birlikte görünür.' },
  offlineDay: {
    title: 'Bugünün toplamları yüklenmedi',
    message: 'Çevrimdışıyken de kayıt girebilirsiniz.',
  },
  setup: {
    title: 'Başlarken',
    shortcut: { title: 'İlk kısayolunuzu ekleyin', message: 'Ödemeyi iki dokunuşla kaydedin' },
    assistant: { title: 'Asistan davet edin', message: 'Aynı kayıtlar üzerinde çalışın' },
    rule: {
      title: 'Kira ve maaşları tanımlayın',
      message: 'Günü gelince kendiliğinden kaydedilir',
    },
  },
};
