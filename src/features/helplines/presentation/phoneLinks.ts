import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/Toast';

import type { TextMessage } from '../domain/helplines';

const SMS_QUERY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

function stripFormatting(phoneNumber: string): string {
  return phoneNumber.replace(/[^+\d]/g, '');
}

export function startCall(phoneNumber: string): void {
  Linking.openURL(`tel:${stripFormatting(phoneNumber)}`).catch(() =>
    showToast(`The call didn’t start. You can dial ${phoneNumber} from any phone.`, 'error'),
  );
}

export function startTextMessage({ phoneNumber, keyword }: TextMessage): void {
  const query = keyword ? `${SMS_QUERY_SEPARATOR}body=${encodeURIComponent(keyword)}` : '';
  Linking.openURL(`sms:${stripFormatting(phoneNumber)}${query}`).catch(() =>
    showToast(`Messages didn’t open. You can text ${phoneNumber} from any phone.`, 'error'),
  );
}
