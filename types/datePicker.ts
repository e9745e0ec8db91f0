import type { ComponentType } from 'react';

import type { Language } from './language';

/** The picker is open while it is mounted, inline or as a dialog. Dates are calendar dates, `YYYY-MM-DD`. */
export interface DatePickerProps {
  date: string;
  language: Language;
  isDark: boolean;
  accentColor: string;
  /** An inline picker stays open, and can call it several times. */
  onSelect(date: string): void;
  /** A dialog calls it when it closes, also after onSelect. */
  onDismiss(): void;
}

export type DatePicker = ComponentType<DatePickerProps>;
