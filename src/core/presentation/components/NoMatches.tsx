import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';

import { isolateText } from '../../domain/displayText';

export function NoMatches({ query, onClear }: { query: string; onClear: () => void }) {
  const trimmedQuery = query.trim();
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message={
        trimmedQuery
          ? `Nothing here matches “${isolateText(trimmedQuery)}”.`
          : 'Nothing here matches these filters.'
      }
      action={{ label: 'Clear filters', variant: 'secondary', onPress: onClear }}
    />
  );
}
