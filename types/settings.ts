import type { Language } from './language';
import type { PenaltyRule } from './tests';

export interface Settings {
  autoRead: boolean;
  autoLight: boolean;
  /** −2 to +2. Applies while autoLight is off. */
  exposureEv: number;
  /** The default for new tests. */
  penaltyRule: PenaltyRule;
  soundOnRead: boolean;
  vibrateOnRead: boolean;
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  lastScannedTestId: string | null;
  /** Milliseconds since the Unix epoch. */
  lastBackupAt: number | null;
}
