import type { DatePicker } from '@/types/datePicker';

export const BrowserDatePicker: DatePicker = () => null;
