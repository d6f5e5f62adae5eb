import { ReadingListScreen } from '@/features/content/presentation/screens/ReadingListScreen';

export default function PrayRoute() {
  return <ReadingListScreen section="prayer" />;
}
