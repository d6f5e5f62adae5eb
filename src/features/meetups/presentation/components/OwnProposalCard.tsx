import type { GroupProposal } from '@emmaus/contracts/groupProposal';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatTimeAgo } from '@/core/domain/formatTime';
import { useNow } from '@/core/presentation/hooks/useNow';
import { useCuratedSync } from '@/features/content/presentation/hooks/useCuratedSync';
import { spacing } from '@/theme';

import { GroupHeading } from './GroupHeading';

const STATE_BADGES = {
  proposed: { label: 'Waiting for review', icon: Clock, tone: 'warning' },
  approved: { label: 'Approved', icon: Check, tone: 'success' },
  rejected: { label: 'Not approved', icon: X, tone: 'error' },
} as const;

export function OwnProposalCard({ proposal }: { proposal: GroupProposal }) {
  const now = useNow();
  const syncCollections = useCuratedSync();
  // A group that was just approved is not in the local store yet.
  const opening = useMutation({ mutationFn: () => syncCollections(['meetupGroups']) });
  const openGroup = () =>
    opening.mutate(undefined, { onSuccess: () => router.push(`/meet/${proposal.id}`) });

  return (
    <Card>
      <GroupHeading group={proposal} />
      <View style={styles.status}>
        <Badge {...STATE_BADGES[proposal.state]} />
        <Text variant="caption" color="textSecondary">
          {formatTimeAgo(proposal.createdAt, now)}
        </Text>
      </View>
      {proposal.rejectionReason && (
        <Banner
          icon={MessageSquare}
          tone="neutral"
          title="From the editors"
          message={proposal.rejectionReason}
        />
      )}
      {proposal.state === 'approved' && (
        <Button
          label="See the listing"
          variant="secondary"
          isCompact
          isBusy={opening.isPending}
          onPress={openGroup}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
