import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';

import { CompanyLinks } from './CompanyLinks';
import { NearbySkeleton } from './NearbySkeleton';
import { OtherPhoneBanner } from './OtherPhoneBanner';
import { SharingCard } from './SharingCard';
import { SharingInvitation } from './SharingInvitation';
import type { SharingStatus } from '../../domain/sharingStatus';
import { useSharingState } from '../hooks/useSharingState';

const NO_ACCESS_TEXTS = {
  denied: {
    title: 'Location is turned off',
    message:
      'Allow it in your phone’s settings to see who is nearby. Nobody ever sees your exact position.',
  },
  'services-off': {
    title: 'Location services are off',
    message: 'Turn them on in your phone’s settings to see who is nearby.',
  },
};

interface SharingNoticeProps {
  status: Exclude<SharingStatus, { kind: 'shared' }>;
  onRetry: () => void;
}

/** Says why this phone shares no position, with the next step. */
export function SharingNotice({ status, onRetry }: SharingNoticeProps) {
  const { state } = useSharingState();
  return (
    <>
      {status.kind !== 'loading' && state.rowState === 'absent' && <OtherPhoneBanner />}
      {status.kind !== 'off' && <SharingCard />}
      <StatusMessage status={status} onRetry={onRetry} />
    </>
  );
}

function StatusMessage({ status, onRetry }: SharingNoticeProps) {
  const { location } = useServices();
  const { kind } = status;
  switch (kind) {
    case 'loading':
      return <NearbySkeleton />;
    case 'off':
      return <SharingInvitation />;
    case 'failed':
      return <QueryFallback error={status.error} onRetry={onRetry} />;
    case 'no-position':
      return (
        <EmptyState
          icon={LocateOff}
          title="We couldn’t find your area"
          message="Your phone didn’t get a position in time. Turning on Wi-Fi or moving near a window can help."
          action={{ label: 'Try again', variant: 'secondary', onPress: onRetry }}
        />
      );
    case 'restricted':
      return (
        <>
          <Banner
            icon={ShieldAlert}
            tone="warning"
            title="Sharing is paused for your safety"
            message="You seem to be in or near a country whose laws can be used against LGBTQ people. Here your position stays on your phone, and any area you shared is erased."
          />
          <CompanyLinks />
        </>
      );
    case 'denied':
    case 'services-off':
      return (
        <>
          <Banner
            {...NO_ACCESS_TEXTS[kind]}
            icon={MapPinOff}
            tone="warning"
            action={{
              label: 'Open settings',
              onPress: () => location.openSettings(kind).catch(showErrorToast),
            }}
          />
          <CompanyLinks />
        </>
      );
  }
}
