import type { validation as english } from '@/locales/en/validation';

export const validation: typeof english = {
  feedbackLengthInvalid: '10 ile 2000 karakter arasında yazın',
  nameInvalid: '1–80 karakterlik bir ad girin',
  classNameUsed: 'Bu okulda aynı adlı bir sınıf var',
  numberInvalid: '00001 ile 99999 arasında bir numara girin',
  numberUsed: 'Bu numara zaten kullanılıyor',
  classRequired: 'En az bir sınıf seçin',
  groupRequired: 'En az bir grup seçin',
  usedQuestionCountInvalid: '1 ile formdaki soru sayısı arasında bir sayı girin',
  pointInvalid: '0’dan büyük, en çok 1000 olan bir sayı girin',
  keyIncomplete: 'Her sorunun cevabı girilmeli',
  formTypeLocked: 'Sonucu olan bir sınavın form türü değiştirilemez',
  groupLocked: 'Sonucu olan bir grup kaldırılamaz',
  classLocked: 'Sonucu olan bir sınıf sınavdan çıkarılamaz',
  formTypeDiffers: 'Form türü sınavınkinden farklı',
  recordMissing: 'Bu kayıt silindiği için hiçbir şey kaydedilmedi',
};
