import ChurchIcon from 'lucide-react-native/icons/church';

import { NoEntries } from '@/core/presentation/components/NoEntries';

export function NoChurches({ onRefresh }: { onRefresh: () => void }) {
  return (
    <NoEntries
      icon={ChurchIcon}
      message="Our editors are looking for welcoming churches."
      onRefresh={onRefresh}
    />
  );
}
