import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';

/** Confines a rendering error to one screen, so that navigation and the other screens keep working. */
export function ScreenErrorBoundary({ isTab, children }: { isTab?: boolean; children: ReactNode }) {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen title="Sorry" isTab={isTab}>
          <ScreenScrollView>
            <EmptyState
              icon={CloudAlert}
              title="This screen ran into a problem"
              message="The rest of the app still works, and your drafts are safe."
              action={{ label: 'Try again', onPress: resetErrorBoundary }}
            />
          </ScreenScrollView>
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
