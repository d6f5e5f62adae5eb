import { MINUTE_MS } from '@emmaus/contracts/time';
import Rss from 'lucide-react-native/icons/rss';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { SkeletonCards } from '@/components/Skeleton';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';

import { FeedItemCard } from '../components/FeedItemCard';
import { useNewsFeed } from '../hooks/useNewsFeed';

const CACHE_MAX_AGE_MS = 15 * MINUTE_MS;

export function NewsFeedScreen() {
  const { feed, error, refreshFeed } = useNewsFeed(CACHE_MAX_AGE_MS);
  const isOffline = !useIsOnline();
  const items = feed?.items ?? [];
  const accountName = feed?.accountName ?? 'Emmaus';
  return (
    <Screen title="News feed" subtitle="The latest from our community">
      <ScreenList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <FeedItemCard item={item} accountName={accountName} />}
        onRefresh={refreshFeed}
        header={
          isOffline &&
          items.length > 0 && <OfflineNotice message="These posts are saved on this phone." />
        }
        ListEmptyComponent={
          feed && !isOffline ? (
            <EmptyState
              icon={Rss}
              title="No news yet"
              message="Our community’s posts will appear here."
              action={{ label: 'Check again', variant: 'secondary', onPress: refreshFeed }}
            />
          ) : (
            <QueryFallback
              error={error}
              isOffline={isOffline}
              onRetry={refreshFeed}
              skeleton={<SkeletonCards lineCount={3} />}
            />
          )
        }
      />
    </Screen>
  );
}
