export const more = {
  clinicGroup: 'Klinik',
  preferencesGroup: 'Tercihler',
  notifications: 'Bildirimler',
  signOut: {
    action: 'Çıkış yap',
    unsentTitle_one: '{{count}} kayıt henüz gönderilmedi',
    unsentTitle_other: '{{count}} kayıt henüz gönderilmedi',
    unsentMessage:
      'Gönderilmeyen kayıtlar bu telefonda kalır. Siz burada yeniden giriş yapana kadar ekibiniz göremez.',
    confirm: 'Yine de çıkış yap',
    cancel: 'Oturumu açık tut',
  },
  profile: {
    title: 'Profil',
    name: 'Adınız soyadınız',
    nameHint: 'Girdiğiniz her kayıtta ekibiniz bu adı görür.',
    nameRequired: 'Adınızı girin.',
    clinic: 'Klinik',
  },
  appearance: {
    title: 'Dil ve tema',
    language: 'Dil',
    languageHint: 'Bildirimleriniz de bu dilde gelir.',
    languages: { tr: 'Türkçe', en: 'English' },
    theme: 'Tema',
    themeHint: 'Sistem, telefonunuzun açık ya da koyu ayarına uyar.',
    themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  },
  clinic: {
    title: 'Klinik ayarları',
    name: 'Klinik adı',
    nameRequired: 'Kliniğin adını girin.',
    currencies: 'Para birimleri',
    currenciesHint:
      'Kapalı para birimi yeni kayıtlarda seçilemez. Eski kayıtları ve toplamları durur.',
    defaultBadge: 'Varsayılan',
    defaultCurrencyHint: 'Yeni kayıtlar bu para birimiyle açılır.',
    adminOnly: 'Bu ayarları yalnızca yöneticiler değiştirebilir.',
    saved: 'Klinik ayarları kaydedildi',
  },
  timeZone: {
    label: 'Saat dilimi',
    hint: 'Orada saat şu an {{time}}. Günler, raporlar ve takvim her telefonda bu saate uyar.',
    search: 'Şehir ya da ülke',
    moreResults: 'Diğer yerler için şehir ya da ülke adını yazın.',
    noResults: {
      title: 'Böyle bir yer bulunamadı',
      message: 'Ülkenin ya da en büyük şehrinin adını deneyin.',
    },
  },
  conflict: {
    title: 'Bunu bir ekip arkadaşınız da değiştirdi',
    message: 'Hangisinin kalacağını seçin. Diğer değişiklikleriniz her durumda kaydedilir.',
    stored: { title: 'Onun girdiği', keep: 'Onunki kalsın' },
    local: { title: 'Sizin girdiğiniz', keep: 'Benimki kalsın' },
  },
};
