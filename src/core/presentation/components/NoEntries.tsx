import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';

interface NoEntriesProps extends Pick<EmptyStateProps, 'icon' | 'message'> {
  onRefresh: () => void;
}

/** The empty state of a curated list. */
export function NoEntries({ onRefresh, ...props }: NoEntriesProps) {
  return (
    <EmptyState
      {...props}
      title="No entries yet."
      action={{ label: 'Check again', variant: 'secondary', onPress: onRefresh }}
    />
  );
}
