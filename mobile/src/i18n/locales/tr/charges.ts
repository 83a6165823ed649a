export const charges = {
  title: 'Anlaşılan ücret',
  add: 'Anlaşılan ücret ekle',
  edit: 'Ücreti düzenle',
  agreed: 'Anlaşılan {{amount}}',
  paid: 'Ödenen {{amount}}',
  paidInFull: 'Ödendi',
  leftToPay: 'Kalan {{amount}}',
  overpaid: '{{amount}} fazla ödendi',
  outstanding: 'Güncel alacaklar',
  patientCount_one: '{{count}} hasta',
  patientCount_other: '{{count}} hasta',
  form: {
    labelRequired: 'Ücretin ne için olduğunu girin.',
    labelPlaceholder: 'Örneğin Saç ekimi',
    amountHint: 'Anlaşılan ücret gelir sayılmaz; ödemeler sayılır.',
    currencyHint: 'Para birimi kaydettikten sonra değiştirilemez.',
  },
  detail: {
    agreedOn: 'Anlaşma tarihi',
    addedBy: 'Ekleyen',
    payments: 'Ödemeler',
    noPayments: 'Henüz ödeme yok',
    noPaymentsHint: 'Ödeme alın ya da daha önce alınan kaporayı işleyin.',
    covers: 'Ücretten düşülen: {{amount}}',
    refunds: 'Ücrete geri eklenen: {{amount}}',
    recordPayment: 'Ödeme al',
    recordRefund: 'İade kaydet',
    applyPayment: 'Önceki bir ödemeyi işle',
  },
  apply: {
    empty:
      'Bu hastanın işleyebileceğiniz başka ödemesi yok. Asistanlar yalnızca kendi kaydettikleri ödemeleri işleyebilir.',
    applied: 'Ödeme işlendi',
  },
  delete: {
    action: 'Anlaşılan ücreti sil',
    title: 'Anlaşılan ücret silinsin mi?',
    message: 'Notu ve fotoğrafları da silinir. Ödemeleri hastanın geçmişinde ve raporlarda kalır.',
  },
  entry: {
    payment: '{{label}} ödemesi',
    refund: '{{label}} iadesi',
    fillRemainder: 'Kalanı yaz',
    fillRemainderLabel: 'Kalanı yaz: {{amount}}',
    coverage: 'Karşılığı',
    coverageTitle: '{{currency}} karşılığı ne kadar?',
    coverageHint:
      '{{amount}} tutarının anlaşılan ücretteki karşılığını girin. Vezne kur çevirisi yapmaz.',
    coverageRequired: 'Bu tutarın {{currency}} karşılığını girin.',
    adminOnlyConflict:
      'Anlaşılan ücrete işlenen ödeme gizlenemez; asistanlar bakiyeyi yanlış görür.',
  },
};
