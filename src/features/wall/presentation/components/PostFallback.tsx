import type { Post } from '@emmaus/contracts/wall';
import PenOff from 'lucide-react-native/icons/pen-off';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/screen/navigateBack';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SkeletonCards } from '@/components/Skeleton';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import type { LiveQuery } from '@/core/presentation/hooks/useLiveQuery';

/** The body of a screen whose post is loading, failed to load or is unavailable. */
export function PostFallback({ query }: { query: LiveQuery<Post | null> }) {
  return (
    <ScreenScrollView>
      {query.data === null ? (
        <EmptyState
          icon={PenOff}
          title="This post is no longer here"
          message="It may have been deleted."
          action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
        />
      ) : (
        <QueryFallback
          error={query.error}
          isOffline={query.isOffline}
          onRetry={query.retry}
          skeleton={<SkeletonCards cardCount={1} lineCount={4} />}
        />
      )}
    </ScreenScrollView>
  );
}
