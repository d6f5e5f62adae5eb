import { useLocalSearchParams } from 'expo-router';

import { isResourceSection } from '@/features/library/domain/resources';
import { LibraryScreen } from '@/features/library/presentation/screens/LibraryScreen';
import { NotFoundScreen } from '@/shell/NotFoundScreen';

export default function LibraryRoute() {
  const { section } = useLocalSearchParams();
  return isResourceSection(section) ? <LibraryScreen section={section} /> : <NotFoundScreen />;
}
