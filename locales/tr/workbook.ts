import type { workbook as english } from '@/locales/en/workbook';

export const workbook: typeof english = {
  sheets: { ranking: 'Sıralama', frequency: 'Frekans', answers: 'Cevaplar' },
  classFileName: 'genel sıralama',
  rank: 'Sıra',
  number: 'Numara',
  name: 'Adı Soyadı',
  score: 'Puan',
  className: 'Sınıf',
  group: 'Grup',
  note: 'Açıklama',
  question: 'Soru',
  key: 'Anahtar',
  sheetCount: 'Kâğıt',
  percentage: '{{answer}} %',
  meanScore: 'Ortalama puan',
  answerKey: 'Cevap anahtarı',
};
