export const staff = {
  title: 'Ekip',
  memberTitle: 'Ekip üyesi',
  you: 'Siz',
  role: 'Rol',
  status: 'Durum',
  access: 'Erişim',
  groups: { admin: 'Yöneticiler', assistant: 'Asistanlar', deactivated: 'Erişimi kapatılanlar' },
  statuses: {
    active: 'Etkin',
    invited: 'Davet edildi',
    invitationFailed: 'E-posta gitmedi',
    deactivated: 'Erişimi kapalı',
  },
  notices: {
    invited: {
      title: 'Henüz giriş yapmadı',
      message:
        'Vezne’yi açıp bu adresle giriş yapması yeterli; şifre gerekmez. Adres yanlışsa erişimi kapatıp doğru adresle yeniden davet edin.',
    },
    invitationFailed: {
      title: 'Ekibe eklendi ama davet gönderilemedi',
      message: 'Yine de bu adresle giriş yapabilir. Haber verin ya da yeniden gönderin.',
    },
    deactivated: {
      title: 'Giriş yapamaz',
      message: 'Girdiği bütün kayıtlar kendi adıyla kalır.',
    },
  },
  empty: {
    title: 'Şimdilik yalnızca siz varsınız',
    message: 'Asistanlar ödemeleri ve randevuları kendi telefonlarından kaydeder.',
  },
  invite: {
    title: 'Asistan davet et',
    name: 'Ad soyad',
    nameRequired: 'Asistanın adını girin.',
    emailHint: 'Bu adresle giriş yapacak. Şifre gerekmez.',
    emailOfDeactivatedMember:
      'Bu adres, erişimi kapalı olan {{name}} adına kayıtlı. Erişimini ekip listesinden açın.',
    language: 'Kullanacağı dil',
    languageHint: 'Davet ve uygulama bu dilde olur. Sonradan kendisi değiştirebilir.',
    permissions: {
      title: 'Asistan neler yapabilir?',
      allowed: 'Gelir ve gider kaydeder; hastaları ve randevuları yönetir',
      denied: 'Bugün dışındaki raporları ve “Yalnızca yöneticiler” kayıtlarını göremez',
    },
    submit: 'Daveti gönder',
    retry: 'Daveti yeniden gönder',
    sent: 'Davet {{email}} adresine gönderildi',
  },
  lastAdmin:
    'Tek yönetici sizsiniz. Kendi erişiminizi değiştirmeden önce başka birini yönetici yapın.',
  actions: {
    promote: {
      label: 'Yönetici yap',
      description: 'Tüm raporlar, maaşlar ve ayarlar',
      title: '{{name}} yönetici yapılsın mı?',
      message:
        'Maaşlar dahil tüm raporları ve gizli kayıtları görür, ekibi yönetebilir. Yeniden giriş yapması gerekir.',
      done: '{{name}} artık yönetici',
    },
    demote: {
      label: 'Asistan yap',
      description: 'Yalnızca günlük işler',
      title: '{{name}} asistan yapılsın mı?',
      message:
        'Bugün dışındaki raporları ve gizli kayıtları göremez, kliniği yönetemez. Yeniden giriş yapması gerekir.',
      title_self: 'Asistan olmak istiyor musunuz?',
      message_self:
        'Oturumunuz kapanır ve kliniği artık yönetemezsiniz. Bunu yalnızca başka bir yönetici geri alabilir.',
      done: '{{name}} artık asistan',
    },
    deactivate: {
      label: 'Erişimi kapat',
      description: 'Giriş yapamaz, kayıtları silinmez',
      title: '{{name}} için erişim kapatılsın mı?',
      message:
        'Tüm cihazlarda oturumu kapanır ve giriş yapamaz. Kayıtları kendi adıyla kalır; erişimini sonradan açabilirsiniz.',
      title_self: 'Kendi erişiminiz kapatılsın mı?',
      message_self:
        'Oturumunuz kapanır ve yeniden giriş yapamazsınız. Bunu yalnızca başka bir yönetici geri alabilir.',
      done: '{{name}} için erişim kapatıldı',
    },
    reactivate: {
      label: 'Erişimi aç',
      description: 'Yeniden giriş yapabilir',
      title: '{{name}} için erişim açılsın mı?',
      message: 'Yeniden giriş yapıp kliniğin kayıtlarını görebilir. Rolü: {{role}}.',
      done: '{{name}} yeniden giriş yapabilir',
    },
  },
};
