import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Banner } from '@/components/Banner';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';

import { storedSearchRadius } from '../../data/nearby.repository';
import { CompanyLinks } from '../components/CompanyLinks';
import { NearbyMemberList } from '../components/NearbyMemberList';
import { SharingNotice } from '../components/SharingNotice';
import { useShareRefresh } from '../hooks/useShareRefresh';

const TITLE = 'Friends Near';

const INVITATION = {
  icon: MapPin,
  title: 'Find friends near you',
  message:
    'Sign in to meet members close to home or wherever you travel. You stay hidden until you choose to share.',
};

export function FriendsNearScreen() {
  const isAdult = useOptionalMember()?.ageGroup === 'adult';
  return (
    <MemberGate title={TITLE} isTab invitation={INVITATION}>
      {isAdult ? <AdultScreen /> : <TeenScreen />}
    </MemberGate>
  );
}

function TeenScreen() {
  return (
    <Screen title={TITLE} isTab>
      <ScreenScrollView>
        <Banner
          icon={ShieldCheck}
          tone="secondary"
          title="Friends Near is for adults"
          message="To keep you safe, members under 18 are never shown on a map. You belong here all the same."
        />
        <CompanyLinks />
      </ScreenScrollView>
    </Screen>
  );
}

function AdultScreen() {
  const { status, refresh, restoreShare } = useShareRefresh();
  const radius = useStoredValue(storedSearchRadius);
  return (
    // The key starts each state at the top, with the header expanded.
    <Screen key={status.kind} title={TITLE} isTab>
      {status.kind !== 'shared' && (
        <ScreenScrollView onRefresh={refresh}>
          <SharingNotice status={status} onRetry={refresh} />
        </ScreenScrollView>
      )}
      {status.kind === 'shared' && radius.isLoaded && (
        <NearbyMemberList
          origin={status.position}
          radiusKm={radius.value}
          onChangeRadius={(radiusKm) => void radius.updateValue(() => radiusKm)}
          onShareAgain={restoreShare}
        />
      )}
    </Screen>
  );
}
