import { showToast } from '@/components/Toast';

import { getErrorMessage } from '../domain/errorMessages';

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
