import type { DateTimePickerService } from '@/services/dateTimePicker/dateTimePicker.types';

export function createFakeDateTimePicker() {
  return {} satisfies DateTimePickerService;
}
