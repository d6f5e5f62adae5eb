import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Banner } from '@/components/Banner';

/** Stands above content that is still readable. `message` says what still works. */
export function OfflineNotice({ message }: { message?: string }) {
  return <Banner icon={WifiOff} tone="neutral" title="You are offline" message={message} />;
}
