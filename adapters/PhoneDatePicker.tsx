import type { DatePicker } from '@/types/datePicker';

export const PhoneDatePicker: DatePicker = () => null;
