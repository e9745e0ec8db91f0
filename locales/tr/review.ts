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
    sameAnswers: 'İki kez mi tarandı? Aynı cevaplar bu öğrencide kayıtlı',
    otherStudents: 'Diğer öğrenciler',
    search: 'Öğrenci ara veya ekle',
    discard: 'Bu kâğıdı sil',
  },
  group: {
    missingTitle: 'Bu kâğıt hangi gruptan?',
    missing: 'Sınavın hiçbir grubu net işaretlenmemiş. Her anahtara göre puanı aşağıda.',
    suggested: '{{markedGroup}} grubu işaretli, ancak {{group}} grubunun anahtarıyla puanı çok daha yüksek.',
  },
  dispute: {
    title: '{{number}} numaralı iki kâğıt var',
    message: '{{name}} için hangisi kalsın? Diğeri silinir. Başkasına ait olanı sahibine verin.',
    differences_one: 'Bir cevap farklı.',
    differences_other: '{{count}} cevap farklı.',
    answer: '{{number}}. soru: {{answer}}',
    groupDiffers: 'Grupları farklı.',
    sameAnswers: 'Cevaplar aynı; kâğıtlardan biri elle düzeltilmiş.',
    keep: 'Bu kalsın',
    give: 'Başkasına ver',
    sheetAction: '{{action}}: {{sheet}}',
  },
  finished: {
    title: 'İnceleme tamamlandı',
    message: 'Her kâğıdın öğrencisi, grubu ve cevapları belli.',
    emptyTitle: 'İncelenecek bir şey yok',
    emptyMessage:
      'Belirsiz işaretler, bilinmeyen öğrenciler ve eksik gruplar taramadan sonra burada görünür.',
    skippedTitle_one: '{{count}} kayıt atlandı',
    skippedTitle_other: '{{count}} kayıt atlandı',
    skippedMessage: 'Siz karar verene kadar bazı puanlar değişebilir veya eksik kalabilir.',
    reviewSkipped: 'Atlananları incele',
    later: 'Daha sonra',
  },
};
