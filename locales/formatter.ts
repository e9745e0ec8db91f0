import type { Language } from '@/types/language';

export interface Formatter {
  /** At most maxFractionDigits decimals, without trailing zeros. */
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** Always two decimals: 5500 is "55.00". */
  formatScore(scoreHundredths: number): string;
  /** 11000 is "11", and 10667 is "10.67". */
  formatNet(netThousandths: number): string;
  /** ratio is 0 to 1. */
  formatPercent(ratio: number): string;
  /** calendarDate is `YYYY-MM-DD`, and shows the same day in every time zone. */
  formatDate(calendarDate: string): string;
  /** timestamp is in milliseconds since the Unix epoch. */
  formatDateTime(timestamp: number): string;
  /** Alphabetical order, with "9-A" before "10-A". */
  compareNames(first: string, second: string): number;
  /** In the order of compareNames: "9-A, 10-A". */
  formatNames(names: string[]): string;
}

// Numbers are formatted without Intl, each call of which crosses into Java on Android.
const CONVENTIONS = {
  en: { locale: 'en-GB', decimalSeparator: '.', percentPattern: '#%' },
  tr: { locale: 'tr-TR', decimalSeparator: ',', percentPattern: '%#' },
};

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export function createFormatter(language: Language): Formatter {
  const { locale, decimalSeparator, percentPattern } = CONVENTIONS[language];
  const dateFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, timeZone: 'UTC' });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_OPTIONS,
    hour: '2-digit',
    minute: '2-digit',
  });
  const collator = new Intl.Collator(locale, { numeric: true });
  const localizeDigits = (digits: string): string => digits.replace('.', decimalSeparator).replace('-', '−');

  return {
    formatNumber: (value, maxFractionDigits = 2) =>
      localizeDigits(String(Number(value.toFixed(maxFractionDigits)))),
    formatScore: (scoreHundredths) => localizeDigits((Math.round(scoreHundredths) / 100).toFixed(2)),
    formatNet: (netThousandths) => localizeDigits(String(Math.round(netThousandths / 10) / 100)),
    formatPercent: (ratio) => percentPattern.replace('#', String(Math.round(ratio * 100))),
    formatDate: (calendarDate) => dateFormat.format(new Date(`${calendarDate}T00:00:00Z`)),
    formatDateTime: (timestamp) => dateTimeFormat.format(timestamp),
    compareNames: (first, second) => collator.compare(first, second),
    formatNames: (names) => [...names].sort((first, second) => collator.compare(first, second)).join(', '),
  };
}
