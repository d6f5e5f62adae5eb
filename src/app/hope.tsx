import { ReadingListScreen } from '@/features/content/presentation/screens/ReadingListScreen';

export default function HopeRoute() {
  return <ReadingListScreen section="hope" />;
}
