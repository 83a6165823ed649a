export const notifications = {
  title: 'Bildirimler',
  bellWithUnread: 'Bildirimler, okunmamış var',
  unread: 'Okunmadı',
  empty: {
    title: 'Henüz bildirim yok',
    message: 'Ekibinizin kayıtları, takvim değişiklikleri ve hatırlatmalar burada görünür.',
    action: 'Bildirimleri seç',
  },

  transaction: { income: '{{amount}} gelir', expense: '{{amount}} gider' },
  scheduleChange: {
    created: '{{kind}} planlandı',
    moved: '{{kind}} zamanı değişti',
    updated: '{{kind}} güncellendi',
    deleted: '{{kind}} silindi',
    completed: '{{kind}} tamamlandı',
    no_show: '{{kind}}: hasta gelmedi',
    cancelled: '{{kind}} iptal edildi',
  },
  reminder: '{{kind}} hatırlatması',
  summary: {
    title: 'Gün sonu · {{date}}',
    totals: 'Gelir {{income}} · Gider {{expense}} · Net {{net}}',
    empty: 'Hiç işlem kaydedilmedi.',
  },
  backlog: {
    title: '{{count}} yeni bildirim',
    new_transaction_one: '{{count}} işlem',
    new_transaction_other: '{{count}} işlem',
    schedule_change_one: '{{count}} takvim değişikliği',
    schedule_change_other: '{{count}} takvim değişikliği',
    reminders_one: '{{count}} hatırlatma',
    reminders_other: '{{count}} hatırlatma',
    end_of_day_one: '{{count}} gün sonu özeti',
    end_of_day_other: '{{count}} gün sonu özeti',
  },

  channels: {
    new_transaction: 'Yeni işlemler',
    end_of_day: 'Gün sonu özeti',
    schedule_change: 'Takvim değişiklikleri',
    reminders: 'Randevu hatırlatmaları',
    backlog: 'Kaçırılan bildirimler',
  },
  preferences: {
    title: 'Bildirim tercihleri',
    groups: { money: 'Gelir ve gider', schedule: 'Takvim' },
    hints: {
      new_transaction: 'Ekipten biri gelir ya da gider kaydettiğinde',
      end_of_day: 'Her para biriminde günün toplamları, saat 20:00’de',
      schedule_change: 'Ekipten biri randevu eklediğinde ya da değiştirdiğinde',
      reminders: 'Her randevu için seçilen zamanda',
    },
    footnote:
      'Bildirimlerde hasta adı yer almaz. Vezne kapalıyken hatırlatmalar yine gelir; diğer bildirimler gecikebilir.',
  },
  permission: {
    title: 'Bildirimleri açın',
    message: 'Hatırlatmalar ve ekibinizin kayıtları bu telefona gelsin. Hasta adı gösterilmez.',
    allow: 'İzin ver',
  },
  denied: {
    title: 'Bu telefonda bildirimler kapalı',
    message: 'Hatırlatmaları ve ekibinizin kayıtlarını almak için Ayarlar’dan izin verin.',
  },
  exactAlarms: {
    title: 'Hatırlatmalar gecikebilir',
    message: 'Zamanında gelmeleri için “Alarmlar ve hatırlatıcılar” iznini açın.',
  },
};
