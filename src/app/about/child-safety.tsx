import { CHILD_SAFETY } from '@/features/about/domain/childSafety';
import { DocumentScreen } from '@/features/about/presentation/screens/DocumentScreen';

export default function ChildSafetyRoute() {
  return <DocumentScreen {...CHILD_SAFETY} />;
}
