import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { SkeletonCards } from '@/components/Skeleton';

import { getErrorCode } from '../../domain/AppError';
import { getErrorMessage } from '../../domain/errorMessages';

interface QueryFallbackProps {
  error: unknown;
  isOffline?: boolean;
  onRetry: () => void;
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  error,
  isOffline = false,
  onRetry,
  skeleton = <SkeletonCards />,
}: QueryFallbackProps) {
  const action = { label: 'Try again', variant: 'secondary', onPress: onRetry } as const;
  if (isOffline || getErrorCode(error) === 'offline') {
    return (
      <EmptyState
        icon={WifiOff}
        title="You are offline"
        message="This will load when you reconnect. The Bible, prayers and churches still work."
        action={action}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={CloudAlert}
        title="This didn’t load"
        message={getErrorMessage(error)}
        action={action}
      />
    );
  }
  return skeleton;
}
