import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate } from '@/services/calendarDate';
import type { DatePicker, DatePickerProps } from '@/types/datePicker';

// Both pickers work in the phone's time zone, in which a daylight saving change can skip midnight.
function toLocalNoon(calendarDate: string): Date {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

// The library's component opens the dialog again whenever a callback changes, which resets the selected day.
function AndroidDateDialog({ date, onSelect, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(date),
      onValueChange(_event, selectedDate) {
        onSelect(toCalendarDate(selectedDate));
        onDismiss();
      },
      onDismiss,
      onError: onDismiss,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosCalendar({ date, language, isDark, accentColor, onSelect }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(date)}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, selectedDate) => onSelect(toCalendarDate(selectedDate))}
    />
  );
}

export const PhoneDatePicker: DatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosCalendar;
