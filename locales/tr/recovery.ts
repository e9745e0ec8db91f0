import type { recovery as english } from '@/locales/en/recovery';

export const recovery: typeof english = {
  shareFile: 'Veri dosyasını paylaş',
  retryFailed: 'Fourmark hâlâ açılamıyor',
  damaged: {
    title: 'Veri dosyanız bozulmuş',
    message:
      'Fourmark dosyanın bir bölümünü okuyamıyor ve dosyaya dokunmadı. Bir kopyasını güvenli bir yere gönderin: çoğu zaman onarılabilir.',
    advice:
      'Bir yedeğe dönmek için önce veri dosyasını paylaşın. Ardından Fourmark’ı yeniden kurup yedeği Ayarlar’dan geri yükleyin.',
  },
  newer: {
    title: 'Fourmark’ı güncelleyin',
    message:
      'Verileriniz Fourmark’ın daha yeni bir sürümüyle kaydedilmiş; bu sürüm okuyamıyor. Hiçbir şey değişmedi.',
    advice: 'Uygulamayı mağazadan güncelleyin. Uygulamayı kaldırmayın; kaldırırsanız verileriniz silinir.',
  },
  storageFull: {
    title: 'Telefonunuzda yer kalmadı',
    message: 'Fourmark’ın açılması için biraz boş alan gerekiyor. Hiçbir şey değişmedi.',
    advice:
      'Birkaç videoyu veya kullanmadığınız uygulamayı silip yeniden deneyin. Fourmark’ın verilerini temizlemeyin.',
  },
  unexpected: {
    title: 'Bir sorun oluştu',
    message: 'Fourmark durmak zorunda kaldı. Kaydettiğiniz her şey bu telefonda duruyor.',
    advice:
      'Sorun yinelenirse veri dosyasını güvenli bir yere gönderin ve mağazada güncelleme olup olmadığına bakın.',
  },
};
