import type { DatePicker } from '@/types/datePicker';

export const BrowserDatePicker: DatePicker = ({ date, language, isDark, accentColor, onSelect }) => (
  <input
    type="date"
    data-testid="browser-date-picker"
    lang={language}
    min="1900-01-01"
    max="9999-12-31"
    required
    defaultValue={date}
    onChange={({ target }) => target.validity.valid && onSelect(target.value)}
    style={{
      padding: 14,
      border: `1.5px solid ${accentColor}`,
      borderRadius: 16,
      font: '16px Inter_400Regular',
      colorScheme: isDark ? 'dark' : 'light',
    }}
  />
);
