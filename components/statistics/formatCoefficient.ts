import type { Formatter } from '@/locales/formatter';

/** Returns value with two decimals, or a dash when it is undefined. */
export function formatCoefficient({ formatScore }: Formatter, value: number | null): string {
  return value === null ? '–' : formatScore(value * 100);
}
