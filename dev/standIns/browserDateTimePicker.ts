import type { DateTimePickerService } from '@/services/dateTimePicker/dateTimePicker.types';

export const browserDateTimePicker: DateTimePickerService = {};
