import { PRIVACY_NOTICE } from '@/features/about/domain/privacyNotice';
import { DocumentScreen } from '@/features/about/presentation/screens/DocumentScreen';

export default function PrivacyRoute() {
  return <DocumentScreen {...PRIVACY_NOTICE} />;
}
