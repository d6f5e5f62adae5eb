import { CREDITS } from '@/features/about/domain/credits';
import { DocumentScreen } from '@/features/about/presentation/screens/DocumentScreen';

export default function CreditsRoute() {
  return <DocumentScreen {...CREDITS} />;
}
