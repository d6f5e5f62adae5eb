import { GUIDELINES } from '@/features/about/domain/guidelines';
import { DocumentScreen } from '@/features/about/presentation/screens/DocumentScreen';

export default function GuidelinesRoute() {
  return <DocumentScreen {...GUIDELINES} />;
}
