import type { ComponentType } from 'react';

import type { Language } from './language';

/** The picker is open while it is mounted. Dates are calendar dates, `YYYY-MM-DD`. */
export interface DatePickerProps {
  date: string;
  language: Language;
  isDark: boolean;
  accentColor: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

export type DatePicker = ComponentType<DatePickerProps>;
