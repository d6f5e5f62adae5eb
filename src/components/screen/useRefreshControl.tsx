import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme';

import { useScreenLayout } from './screenLayout';

export interface RefreshProps {
  /** Enables pull to refresh. The spinner shows until the promise resolves, and it must not reject. */
  onRefresh?: () => Promise<unknown>;
}

export function useRefreshControl(onRefresh: RefreshProps['onRefresh']) {
  const { colors } = useTheme();
  const { contentPadding } = useScreenLayout();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      progressViewOffset={contentPadding.paddingTop}
      progressBackgroundColor={colors.surface}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
