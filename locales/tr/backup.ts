import type { backup as english } from '@/locales/en/backup';

export const backup: typeof english = {
  title: 'Yedekleme',
  lastBackup: 'Son yedek',
  noBackup: 'Henüz alınmadı',
  explanation:
    'Çalışmalarınız yalnızca bu telefonda. Yedek; sınıflarınızı, sınavlarınızı, sonuçları, görüntüleri ve ayarları içeren tek bir dosyadır.',
  backUp: 'Şimdi yedekle',
  nothingToBackUp: 'Henüz yedeklenecek bir şey yok',
  nothingToBackUpDetail: 'Başka bir telefondan mı geliyorsunuz? Her şeyi taşımak için yedek dosyanızı seçin.',
  chooseFile: 'Yedek dosyası seç',
  restoreTitle: 'Yedekten geri yükle',
  restoreDetail: 'Önce içeriğini görürsünüz',
  contents: 'Bu telefonda',
  privacy:
    'Dosyada öğrenci adları ve puanları bulunur; parolası yoktur. Bu telefonun dışında, size özel bir yerde saklayın.',
  limits: 'Bir yedek en çok {{gigabyteCount}} GB ve {{thousandCount}}.000 görüntü alır.',
  counts: {
    schools: 'Okul',
    classes: 'Sınıf',
    students: 'Öğrenci',
    tests: 'Sınav',
    results: 'Sonuç',
    result_pictures: 'Görüntü',
  },
  progress: {
    writing: 'Yedeğiniz hazırlanıyor…',
    verifying: 'Dosya denetleniyor…',
    restoring: 'Verileriniz geri yükleniyor…',
    keepOpen: 'İşlem bitene kadar Fourmark’ı açık tutun.',
    stillWorking: 'Bitmesini bekleyin veya Vazgeç’e dokunun',
  },
  preview: {
    title: '{{date}} tarihli yedek',
    verified: 'Dosya eksiksiz ve geri yüklenebilir.',
    current: 'Şu an',
    restored: 'Yedek',
    comparison: '{{label}}: şu an {{current}}, yedekte {{restored}}',
    warningTitle: 'Şu anki verileriniz silinecek',
    warning: 'Şu anki sınıflarınız, sınavlarınız, sonuçlar ve ayarlar silinir. Bu işlem geri alınamaz.',
    replace: 'Sil ve geri yükle',
    restore: 'Geri yükle',
  },
  outcomes: {
    shared: {
      title: 'Yedek dosyası oluşturuldu',
      message: 'Dosya ancak bu telefonun dışına, örneğin bulut sürücünüze kaydedildiğinde sizi korur.',
    },
    restored: {
      title: 'Yedek geri yüklendi',
      message: 'Sınıflarınız, sınavlarınız, sonuçlar ve ayarlar geri geldi.',
    },
    cancelled: { title: 'İptal edildi', message: 'Hiçbir şey değişmedi.' },
    storageFull: {
      title: 'Yeterli boş alan yok',
      message: 'Telefonunuzda yer açıp yeniden deneyin. Hiçbir şey değişmedi.',
    },
    tooManyPictures: {
      title: 'Tek bir yedeğe sığmıyor',
      message: 'Verileriniz aşağıdaki sınırı aşıyor. Görüntüsüz bir yedek de tüm sonuçları içerir.',
    },
    tooManyRecords: {
      title: 'Tek bir yedeğe sığmıyor',
      message:
        'Verileriniz görüntüler olmadan da sınırı aşıyor. Eski sınavları dışa aktarıp silin ve yeniden deneyin.',
    },
    foreign: {
      title: 'Bu bir Fourmark yedeği değil',
      message: 'Adı Fourmark-backup ile başlayan ve .zip ile biten bir dosya seçin. Hiçbir şey değişmedi.',
    },
    truncated: {
      title: 'Bu dosya eksik',
      message: 'Yedeğin sonu eksik. Dosyayı yeniden indirin veya kopyalayın. Hiçbir şey değişmedi.',
    },
    damaged: {
      title: 'Bu dosya bozuk',
      message:
        'Yedeğin bir bölümü bozulmuş veya değiştirilmiş. Başka bir kopyayı deneyin. Hiçbir şey değişmedi.',
    },
    oversized: {
      title: 'Bu dosya çok büyük',
      message: 'Fourmark bu büyüklükte yedek oluşturmaz. Hiçbir şey değişmedi.',
    },
    newer: {
      title: 'Bu yedek daha yeni bir Fourmark istiyor',
      message: 'Uygulamayı güncelleyip dosyayı yeniden seçin. Hiçbir şey değişmedi.',
    },
  },
  backUpWithoutPictures: 'Görüntüler olmadan yedekle',
};
