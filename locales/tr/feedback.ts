import type { feedback as english } from '@/locales/en/feedback';

export const feedback: typeof english = {
  title: 'Geri bildirim',
  message: 'Mesaj',
  placeholder: 'Ne ters gitti ya da ne işinizi kolaylaştırır?',
  hint: '{{length}} / {{maxLength}} · Lütfen öğrenci adı yazmayın.',
  tooLong_one: 'Mesajı {{count}} karakter kısaltın',
  tooLong_other: 'Mesajı {{count}} karakter kısaltın',
  category: 'Konu (isteğe bağlı)',
  categories: { bug: 'Hata', idea: 'Öneri', other: 'Diğer' },
  send: 'Gönder',
  history: 'Mesajlarınız',
  statuses: { queued: 'Sırada', sent: 'Gönderildi', failed: 'Gönderilemedi' },
  failureReason: 'Sunucu kabul etmedi: {{reason}}',
  queuedReasons: {
    sending: 'Gönderiliyor…',
    offline: 'Bağlantı yok. İnternete bağlandığınızda gönderilecek.',
    unreachable: 'Sunucudan henüz onay gelmedi. Fourmark yeniden deneyecek.',
    noServer: 'Bu sürüm geri bildirim gönderemiyor; mesaj telefonunuzda kalır.',
  },
};
