import type { MeetupGroup } from '@emmaus/contracts/curated/collections';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';

import { TouchableCard } from '@/components/Card';
import { Note } from '@/components/Note';
import { Text } from '@/components/Text';
import { useNow } from '@/core/presentation/hooks/useNow';

import { GroupBadges } from './GroupBadges';
import { GroupHeading } from './GroupHeading';
import { formatNextMeeting } from '../../domain/groups';

interface GroupCardProps {
  group: MeetupGroup;
  isJoined: boolean;
}

export const GroupCard = memo(function GroupCard({ group, isJoined }: GroupCardProps) {
  const nextMeeting = formatNextMeeting(group, useNow());
  return (
    <TouchableCard label={null} onPress={() => router.push(`/meet/${group.id}`)}>
      <GroupHeading group={group} />
      {nextMeeting ? (
        <Note icon={CalendarDays} iconColor="primary">{`Next: ${nextMeeting}`}</Note>
      ) : (
        group.schedule && <Note icon={Repeat}>{group.schedule}</Note>
      )}
      {!nextMeeting && !group.schedule && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {group.description}
        </Text>
      )}
      <GroupBadges memberCount={group.memberCount} isJoined={isJoined} />
    </TouchableCard>
  );
});
