import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Banner } from '@/components/Banner';

import { getErrorMessage } from '../../domain/errorMessages';

/** The error of a form's last submission. Draws nothing without one. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner icon={CircleAlert} tone="error" message={getErrorMessage(error)} /> : null;
}
