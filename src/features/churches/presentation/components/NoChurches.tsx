import ChurchIcon from 'lucide-react-native/icons/church';

import { EmptyState } from '@/components/EmptyState';

export function NoChurches({ onRefresh }: { onRefresh: () => void }) {
  return (
    <EmptyState
      icon={ChurchIcon}
      title="No entries yet."
      message="Our editors are looking for welcoming churches."
      action={{ label: 'Check again', variant: 'secondary', onPress: onRefresh }}
    />
  );
}
