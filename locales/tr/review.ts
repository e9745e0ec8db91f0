import type { review as english } from '@/locales/en/review';

export const review: typeof english = {
  title: 'İnceleme',
  position: '{{position}} / {{total}}',
  skip: 'Atla',
  skipped: 'Şimdilik atlandı',
  question: {
    title: '{{number}}. soruda hangisi işaretli?',
    message: '“{{answer}}” olarak okundu. Dokunarak onaylayın veya başkasını seçin.',
    noPicture: 'Bu satırın görüntüsü yok. Kâğıdın kendisine bakın.',
  },
  student: {
    title: 'Bu kâğıt kimin?',
    picture: 'Kâğıda yazılan ad ve numara',
    noPicture: 'Adın görüntüsü yok. Kâğıdın kendisine bakın.',
    search: 'Öğrenci ara veya ekle',
    discard: 'Bu kâğıdı sil',
  },
  group: {
    missingTitle: 'Bu kâğıt hangi gruptan?',
    missing: 'Bu sınavın gruplarından biri net işaretlenmemiş. Her anahtarla alacağı puan aşağıda.',
    suggested: '{{markedGroup}} grubu işaretli, ancak {{group}} grubunun anahtarıyla puanı çok daha yüksek.',
  },
  dispute: {
    title: '{{number}} numaralı iki kâğıt var',
    message: '{{name}} için birini tutarsanız diğeri silinir. Biri başka öğrencininse ona verin.',
    differences_one: '{{questionNumbers}}. soru farklı.',
    differences_other: '{{count}} cevap farklı: {{questionNumbers}}.',
    groupDiffers: 'Grupları farklı.',
    sameAnswers: 'Cevaplar aynı; kâğıtlardan biri elle düzeltilmiş.',
    keep: 'Bunu tut',
    give: 'Başkasına ver',
    sheetAction: '{{action}}: {{sheet}}',
  },
  finished: {
    title: 'İnceleme tamamlandı',
    message: 'Her kâğıdın öğrencisi, grubu ve cevapları belli.',
    emptyTitle: 'İncelenecek bir şey yok',
    emptyMessage:
      'Belirsiz işaretler, bilinmeyen öğrenciler ve eksik gruplar taramadan sonra burada görünür.',
    skippedTitle_one: '{{count}} madde atlandı',
    skippedTitle_other: '{{count}} madde atlandı',
    skippedMessage: 'Siz karar verene kadar bazı puanlar değişebilir veya eksik kalabilir.',
    reviewSkipped: 'Atlananları incele',
    later: 'Daha sonra',
  },
};
