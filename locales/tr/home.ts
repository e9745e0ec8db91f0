import type { home as english } from '@/locales/en/home';

export const home: typeof english = {
  welcomeTitle: 'Bir sınıfı dakikalar içinde okuyun',
  welcomeMessage: 'Kamerayı cevap kâğıdına tutmanız yeterli. Hesap da internet de gerekmez.',
  stepProgress: 'Adım {{number}} / {{total}}',
  guidance: {
    addSchool: {
      title: 'Bir okul ekleyin',
      message: 'Sınıflarınız ve sınavlarınız bu okulun altında tutulur.',
      action: 'Hemen başla',
    },
    addClass: {
      title: 'Bir sınıf ekleyin',
      message: 'Sınıfı kendiniz ekleyin ya da sınıfları öğrencileriyle birlikte CSV’den aktarın.',
      action: 'Sınıf ekle',
    },
    addStudents: {
      title: 'Öğrenci ekleyin veya CSV aktarın',
      message: 'Her kâğıt, 5 haneli numarasıyla öğrencisine eşlenir.',
      action: 'Öğrencileri ekle',
    },
    createTest: {
      title: 'Bir sınav oluşturun',
      message: 'Formu seçin, ardından cevap anahtarını girin.',
      action: 'Sınav oluştur',
    },
    finishKey: {
      title: 'Cevap anahtarını tamamlayın',
      message: '“{{testName}}”, her sorunun cevabı girilince taranabilir.',
      action: 'Cevap anahtarını aç',
    },
    printAndScan: {
      title: 'Formları yazdırıp tarayın',
      message: '“{{testName}}” hazır. Cevap kâğıtlarını yazdırın, doldurulunca tarayın.',
      action: 'Formları yazdır',
    },
  },
  startScanning: 'Taramaya başla',
  classes_one: 'Sınıf',
  classes_other: 'Sınıf',
  students_one: 'Öğrenci',
  students_other: 'Öğrenci',
  tests_one: 'Sınav',
  tests_other: 'Sınav',
  reviewTitle_one: '{{count}} kayıt incelenecek',
  reviewTitle_other: '{{count}} kayıt incelenecek',
  reviewInTests: '{{count}} sınavda',
  chooseReviewTest: 'İncelenecek sınavı seçin',
  recentTests: 'Son sınavlar',
  seeAll: 'Tümü',
  editSchool: 'Düzenle: {{name}}',
  addClass: 'Sınıf ekle',
  addClassTo: 'Sınıf ekle: {{name}}',
  shortcuts: 'Kısayollar',
  addSchool: 'Okul ekle',
  about: 'Hakkında',
  feedback: 'Geri bildirim',
};
