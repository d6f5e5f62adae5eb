import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { ChipRow, ChoiceChips } from '@/components/ChipRow';
import type { Option } from '@/components/option.types';
import { Screen } from '@/components/screen/Screen';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';

import { AllRoomsList } from '../components/AllRoomsList';
import { DirectChatList } from '../components/DirectChatList';
import { JoinedDiscussionList } from '../components/JoinedDiscussionList';
import { TALK_INVITATION } from '../talkInvitation';

type RoomFilter = 'all' | 'joined' | 'direct';

const DISCUSSION_FILTERS: Option<RoomFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'joined', label: 'Joined' },
];
const ADULT_FILTERS: Option<RoomFilter>[] = [
  ...DISCUSSION_FILTERS,
  { value: 'direct', label: 'Direct' },
];

export function TalkScreen() {
  return (
    <MemberGate title="Talk" isTab invitation={TALK_INVITATION}>
      <MemberTalkScreen />
    </MemberGate>
  );
}

function MemberTalkScreen() {
  const { ageGroup } = useMember();
  const [filter, setFilter] = useState<RoomFilter>('all');
  const filterChips = (
    <ChipRow>
      <ChoiceChips
        options={ageGroup === 'adult' ? ADULT_FILTERS : DISCUSSION_FILTERS}
        value={filter}
        onChange={setFilter}
      />
    </ChipRow>
  );

  return (
    <Screen
      title="Talk"
      isTab
      floatingButton={{
        icon: Plus,
        label: 'New discussion',
        onPress: () => router.push('/new-discussion'),
      }}
    >
      {filter === 'all' && (
        <AllRoomsList filterChips={filterChips} onShowDirectChats={() => setFilter('direct')} />
      )}
      {filter === 'joined' && (
        <JoinedDiscussionList filterChips={filterChips} onShowAll={() => setFilter('all')} />
      )}
      {filter === 'direct' && <DirectChatList filterChips={filterChips} />}
    </Screen>
  );
}
