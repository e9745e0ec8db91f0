import type { supporter as english } from '@/locales/en/supporter';

export const supporter: typeof english = {
  title: 'Bağış yap',
  inviteTitle: 'Fourmark’a destek olun',
  inviteMessage:
    'Sınav okumak her zaman ücretsiz. Her bağış geliştirmeye destek olur ve iki ek özelliği açar.',
  thanksTitle: 'Destekçimizsiniz',
  thanksMessage: 'Fourmark’ın gelişmesine katkınız için teşekkürler. İki ek özellik de açık.',
  sheetImages: 'Form görüntüleri',
  sheetImagesDetail: 'Taranan her formun görüntüsünü sonucuyla saklayın',
  answerExport: 'Dışa aktarımda cevaplar',
  answerExportDetail: 'Her öğrencinin cevapları, soru soru',
  options: 'Bir bağış seçin',
  restore: 'Satın alımları geri yükle',
  loading: 'Mağazaya bağlanılıyor',
  noStoreTitle: 'Bağlı bir mağaza yok',
  noStoreMessage: 'Fourmark’ın bu sürümü bağış alamıyor. İki ek özellik dışında her şey bağışsız çalışır.',
  unreachableTitle: 'Mağazaya ulaşılamıyor',
  unreachableMessage: 'Bağlantınızı kontrol edin. Destekçi durumunuz değişmez.',
  outcomes: {
    waiting: { title: 'Mağaza bekleniyor', message: 'Bu biraz sürebilir.' },
    purchased: { title: 'Bağışınız için teşekkürler', message: 'Ek özellikler kullanıma hazır.' },
    cancelled: { title: 'Bağıştan vazgeçildi', message: 'Ücret alınmadı.' },
    failed: {
      title: 'Mağaza bir sorun bildirdi',
      message: 'Yeniden deneyin. Ücret alındıysa satın alımları geri yükleyin.',
    },
    notStored: { title: 'Depolama alanı dolu', message: 'Yer açın, ardından satın alımları geri yükleyin.' },
    restored: { title: 'Satın alımlar geri yüklendi', message: 'Ek özellikler kullanıma hazır.' },
    nothingToRestore: {
      title: 'Geri yüklenecek bir şey yok',
      message: 'Mağazada bu hesaba ait bir bağış yok.',
    },
  },
};
