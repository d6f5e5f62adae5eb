import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sprout from 'lucide-react-native/icons/sprout';

import { EmptyState } from '@/components/EmptyState';
import { Note } from '@/components/Note';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';

import { OwnProposalCard } from '../components/OwnProposalCard';
import { useOwnProposals } from '../hooks/useOwnProposals';
import { PROPOSAL_INVITATION } from '../proposalInvitation';

const TITLE = 'Your proposals';

export function OwnProposalsScreen() {
  const { data: proposals, error, isOffline, retry } = useOwnProposals();
  return (
    <MemberGate title={TITLE} invitation={PROPOSAL_INVITATION}>
      <Screen title={TITLE}>
        <ScreenScrollView onRefresh={retry}>
          {!proposals && <QueryFallback error={error} isOffline={isOffline} onRetry={retry} />}
          {proposals && isOffline && <OfflineNotice />}
          {proposals?.length === 0 && (
            <EmptyState
              icon={Sprout}
              title="No proposals yet"
              message="Tell us about a group, and follow its review here."
              action={{ label: 'Propose a group', onPress: () => router.push('/meet/propose') }}
            />
          )}
          {proposals?.map((proposal) => (
            <OwnProposalCard key={proposal.id} proposal={proposal} />
          ))}
          {!!proposals?.length && (
            <Note icon={EyeOff}>
              Until a group is approved, only you and the editors can see it.
            </Note>
          )}
        </ScreenScrollView>
      </Screen>
    </MemberGate>
  );
}
