import { tz } from '@date-fns/tz/tz';
import { transpose } from 'date-fns/transpose';

/** The instant at which the phone's clock reads what a clock in `timeZone` reads at `time`. */
export function convertToPhoneTime(time: number, timeZone: string): number {
  return transpose(tz(timeZone)(time), Date).getTime();
}

/** The inverse of `convertToPhoneTime`. */
export function convertFromPhoneTime(phoneTime: number, timeZone: string): number {
  return transpose(new Date(phoneTime), tz(timeZone)).getTime();
}
