import type { printedForm as english } from '@/locales/en/printedForm';

export const printedForm: typeof english = {
  brand: 'Fourmark',
  title: 'Cevap kâğıdı',
  summary: '{{questionCount}} soru · A–{{lastOption}}',
  name: 'Adı soyadı',
  className: 'Sınıfı',
  date: 'Tarih',
  studentNumber: 'Öğrenci numarası',
  group: 'Kitapçık türü',
  notes: 'Öğretmenin notu',
  correctMark: 'Böyle',
  incorrectMarks: 'Böyle değil',
  shortInstruction: 'Tek daireyi tam doldurun.',
  instructions: {
    title: 'Nasıl kodlanır?',
    pencil: 'Yumuşak uçlu veya koyu renkli kalem kullanın.',
    oneBubble: 'Her soruda tek daireyi tam doldurun.',
    erase: 'Değiştirdiğiniz cevabı iz bırakmadan silin.',
    number: 'Numaranızı beş haneli kodlayın: 123 için 00123.',
    squares: 'Siyah kareleri karalamayın, kâğıdı katlamayın.',
  },
  website: {
    languageName: 'Türkçe',
    title: 'Yazdırılabilir optik formlar',
    introduction:
      'Fourmark uygulaması için ücretsiz PDF formlar. Düz A4 kâğıda yazdırın, sınıfa dağıtın ve telefonunuzun kamerasıyla okuyun.',
    questionCount: '{{questionCount}} soru',
    optionCount: '{{optionCount}} seçenek, A–{{lastOption}}',
    onePerPage: 'Sayfada 1',
    twoPerPage: 'Sayfada 2',
    printingTitle: 'Yazdırma',
    printingAdvice:
      'Her siyah beyaz yazıcı ve fotokopi makinesi uygundur. Dört köşe karesinin de kâğıda çıktığını kontrol edin. İkili sayfaları kesikli çizgiden kesin.',
  },
};
