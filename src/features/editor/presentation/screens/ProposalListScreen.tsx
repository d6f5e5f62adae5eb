import type { GroupProposal } from '@emmaus/contracts/groupProposal';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { navigateBack } from '@/components/screen/navigateBack';
import { Screen } from '@/components/screen/Screen';
import { isolateText } from '@/core/domain/displayText';
import { formatTimeAgo } from '@/core/domain/formatTime';
import { LiveScreenList } from '@/core/presentation/components/LiveScreenList';
import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { useNow } from '@/core/presentation/hooks/useNow';
import { getRegionName } from '@/features/map/domain/regionNames';
import { useServices } from '@/services/ServicesContext';

import { createOpenProposalsSource } from '../../data/editor.repository';
import { EditorGate } from '../components/EditorGate';

const TITLE = 'Proposed groups';

export function ProposalListScreen() {
  return (
    <EditorGate title={TITLE}>
      <ProposalList />
    </EditorGate>
  );
}

function ProposalRow({ proposal }: { proposal: GroupProposal }) {
  const now = useNow();
  return (
    <Card isFlush>
      <ListRow
        icon={UsersRound}
        tone="primary"
        title={proposal.name}
        subtitle={`${isolateText(proposal.city)}, ${getRegionName(proposal.countryCode)} · ${formatTimeAgo(proposal.createdAt, now)}`}
        onPress={() => router.push(`/editor/proposals/${proposal.id}`)}
      />
    </Card>
  );
}

function ProposalList() {
  const { backend } = useServices();
  const proposals = useLiveList({
    createSource: (rowLimit) => createOpenProposalsSource(backend, rowLimit),
    pageSize: 20,
  });
  return (
    <Screen title={TITLE}>
      <LiveScreenList
        list={proposals}
        renderItem={({ item }) => <ProposalRow proposal={item} />}
        emptyState={{
          icon: UsersRound,
          title: 'Nothing is waiting',
          message: 'When a member proposes a group, it waits here until you decide.',
          action: { label: 'Back to the console', variant: 'secondary', onPress: navigateBack },
        }}
      />
    </Screen>
  );
}
