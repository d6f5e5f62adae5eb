import { router } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';

import { useOwnProposals } from '../hooks/useOwnProposals';

/** Draws nothing for someone who has proposed no group. */
export function OwnProposalsLink() {
  const { data: proposals = [] } = useOwnProposals();
  if (proposals.length === 0) return null;
  const waitingCount = proposals.filter(({ state }) => state === 'proposed').length;
  return (
    <Card isFlush>
      <ListRow
        icon={Sprout}
        tone="success"
        title="Your proposals"
        subtitle={
          waitingCount > 0 ? `${waitingCount} waiting for review` : 'See the editors’ answer'
        }
        onPress={() => router.push('/meet/proposals')}
      />
    </Card>
  );
}
