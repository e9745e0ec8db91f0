import type { tests as english } from '@/locales/en/tests';

export const tests: typeof english = {
  create: 'Sınav oluştur',
  search: 'Sınav ara',
  allClasses: 'Tüm sınıflar',
  noClass: {
    title: 'Önce bir sınıf gerekli',
    message: 'Her sınav bir sınıfa aittir. Bir sınıf ekleyin, ardından ilk sınavınızı oluşturun.',
    schoolMessage: 'Her sınav bir sınıfa aittir. Önce okulunuzu, sonra sınıflarını ekleyin.',
    addSchool: 'Okul ekle',
    addClass: 'Sınıf ekle',
  },
  noTest: {
    title: 'Henüz sınav yok',
    message: 'Formu seçin, cevap anahtarını girin ve taramaya başlayın.',
  },
  noMatch: {
    title: 'Eşleşen sınav yok',
    message: 'Yazımı kontrol edin ya da sınıf adıyla arayın.',
    action: 'Tüm sınavları göster',
  },
  actions: {
    editDetails: 'Bilgileri düzenle',
    answerKey: 'Cevap anahtarı',
    duplicate: 'Kopyasını oluştur',
    form: 'Form ve isimli kâğıtlar',
    manualEntry: 'Kâğıdı elle gir',
    delete: 'Sınavı sil',
  },
  deletion: {
    title: '“{{name}}” silinsin mi?',
    message: 'Sınavla birlikte {{keys}} da silinir. Bu işlem geri alınamaz.',
    messageWithResults: 'Sınavla birlikte {{keys}} ve {{results}} da silinir. Bu işlem geri alınamaz.',
    keyCount_one: '{{count}} cevap anahtarı',
    keyCount_other: '{{count}} cevap anahtarı',
    done: 'Sınav silindi',
  },
};
