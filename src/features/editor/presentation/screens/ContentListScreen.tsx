import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useState } from 'react';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { SearchField } from '@/components/SearchField';
import { formatCount } from '@/core/domain/displayText';
import { createSearchFilter } from '@/core/domain/search';
import { NoMatches } from '@/core/presentation/components/NoMatches';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import {
  useCuratedRefresh,
  useCuratedSync,
} from '@/features/content/presentation/hooks/useCuratedSync';

import { ContentTypeGate, type ContentListing } from '../components/ContentTypeGate';

const searchEntries = createSearchFilter((entry: { title: string; subtitle: string }) => [
  entry.title,
  entry.subtitle,
]);

export function ContentListScreen() {
  return <ContentTypeGate>{(listing) => <ContentList {...listing} />}</ContentTypeGate>;
}

function ContentList({ typeId, contentType, rows }: ContentListing) {
  const { collection, title, subtitle, itemName, icon } = contentType;
  const isOnline = useIsOnline();
  const syncCollections = useCuratedSync();
  const refreshRows = useCuratedRefresh(collection);
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () => rows.map((row) => ({ id: row.id, ...contentType.describeRow(row) })),
    [rows, contentType],
  );

  // The local store can be a day old, and editing a stale row would end in a conflict.
  useEffect(() => {
    if (isOnline) syncCollections([collection]).catch(showErrorToast);
  }, [isOnline, syncCollections, collection]);

  function openForm(itemId?: string) {
    router.push({ pathname: '/editor/content/[typeId]/form', params: { typeId, itemId } });
  }
  const creation = { label: `New ${itemName}`, onPress: () => openForm() };

  return (
    <Screen
      title={title}
      subtitle={subtitle ?? formatCount(rows.length, 'entry', 'entries')}
      floatingButton={{ ...creation, icon: Plus }}
    >
      <ScreenList
        data={searchEntries(entries, query)}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <Card isFlush>
            <ListRow
              title={item.title}
              subtitle={item.subtitle}
              subtitleLineLimit={1}
              onPress={() => openForm(item.id)}
            />
          </Card>
        )}
        onRefresh={refreshRows}
        header={
          <>
            {!isOnline && <OfflineNotice message="You can look, but saving needs a connection." />}
            <SearchField label="Search" value={query} onChangeText={setQuery} />
          </>
        }
        ListEmptyComponent={
          rows.length > 0 ? (
            <NoMatches query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon={icon}
              title="No entries yet."
              message="What you add here reaches every phone within a day."
              action={creation}
            />
          )
        }
      />
    </Screen>
  );
}
