import type { DateTimePickerService } from './dateTimePicker.types';

export const nativeDateTimePicker: DateTimePickerService = {};
