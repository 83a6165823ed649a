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
  unsent: {
    title: 'Gönderilmemiş kayıtlar',
    rejected: 'Kontrolünüzü bekliyor',
    pending: 'Eşitleme bekliyor',
    offlineMessage: 'Kayıtlar bu telefonda saklanır ve bağlantı gelince sırayla gönderilir.',
    empty: {
      title: 'Her şey gönderildi',
      message: 'Bağlantı yokken girilen kayıtlar, kliniğe ulaşana kadar burada bekler.',
    },
    sentAfterActivation: 'Klinik etkinleştirilince kendiliğinden gönderilecek.',
    review: 'İncele',
    discard: 'Sil',
    discardTitle: 'Girdikleriniz gönderilmeden silinsin mi?',
    discardMessage: 'Yalnızca bu telefonda bekleyen değişiklik silinir ve geri getirilemez.',
  },
  mutations: {
    transaction: { create: 'Yeni işlem', update: 'İşlem düzenlendi', delete: 'İşlem silindi' },
    patient: { create: 'Yeni hasta', update: 'Hasta düzenlendi', delete: 'Hasta silindi' },
    appointment: {
      create: 'Yeni randevu',
      update: 'Randevu düzenlendi',
      delete: 'Randevu silindi',
    },
    charge: {
      create: 'Yeni anlaşılan ücret',
      update: 'Anlaşılan ücret düzenlendi',
      delete: 'Anlaşılan ücret silindi',
    },
    photo: 'Fotoğraf silindi',
    profile: 'Profil ya da tercihler değişti',
  },
  signedOut: {
    title_one: 'Bu telefonda gönderilmemiş {{count}} kayıt var',
    title_other: 'Bu telefonda gönderilmemiş {{count}} kayıt var',
    message: 'Gönderilmesi için kaydı giren kişinin yeniden giriş yapması gerekir.',
  },
  conflict: {
    title: 'Bunu bir ekip arkadaşınız da değiştirdi',
    message:
      '“{{name}}” kaydı, düzenlemeniz ulaşmadan önce değiştirilmiş. Hangisinin kalacağını seçin.',
    mine: 'Sizinki',
    theirs: 'Onunki',
    both: 'İkisi de kalsın',
    empty: 'Boş',
    submit: 'Seçileni kaydet',
    later: 'Sonra karar ver',
  },
  fields: { status: 'Durum', reminder: 'Hatırlatma', yes: 'Evet', no: 'Hayır' },
};
