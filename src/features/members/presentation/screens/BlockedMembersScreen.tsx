import type { Block } from '@emmaus/contracts/blocks';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { Avatar } from '@/components/Avatar';
import { Note } from '@/components/Note';
import { Screen } from '@/components/screen/Screen';
import { useSheetSubject } from '@/components/useSheetSubject';
import { formatDay } from '@/core/domain/formatTime';
import { LiveScreenList } from '@/core/presentation/components/LiveScreenList';
import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { useNow } from '@/core/presentation/hooks/useNow';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { createBlocksSource } from '../../data/block.repository';
import { UNAVAILABLE_MEMBER_NAME } from '../../domain/memberNames';
import { MemberActionCard } from '../components/MemberActionCard';
import { UnblockDialog } from '../components/UnblockDialog';

const TITLE = 'Blocked members';
const PAGE_SIZE = 30;
const INVITATION = {
  icon: Ban,
  title: 'You choose who sees you',
  message: 'Sign in to see the members you have blocked.',
};
const EMPTY_STATE = {
  icon: Ban,
  title: 'You haven’t blocked anyone',
  message: 'If someone makes you uneasy, open their profile and choose Block. We don’t tell them.',
};

export function BlockedMembersScreen() {
  return (
    <MemberGate title={TITLE} invitation={INVITATION}>
      <BlockedMembers />
    </MemberGate>
  );
}

function BlockedMembers() {
  const { backend } = useServices();
  const member = useMember();
  const now = useNow();
  const dialog = useSheetSubject<Block>();
  const blocks = useLiveList({
    createSource: (rowLimit) => createBlocksSource(backend, member.id, rowLimit),
    pageSize: PAGE_SIZE,
  });

  return (
    <Screen title={TITLE}>
      <LiveScreenList
        list={blocks}
        header={<Note icon={EyeOff}>You can’t see or message each other.</Note>}
        emptyState={EMPTY_STATE}
        renderItem={({ item: block }) => (
          <MemberActionCard
            leading={<Avatar id={block.blockedId} size={44} />}
            title={block.blockedDisplayName ?? UNAVAILABLE_MEMBER_NAME}
            subtitle={`Blocked · ${formatDay(block.createdAt, now)}`}
            actionLabel="Unblock"
            onAction={() => dialog.open(block)}
          />
        )}
      />
      {dialog.subject && (
        <UnblockDialog block={dialog.subject} isOpen={dialog.isOpen} onClose={dialog.close} />
      )}
    </Screen>
  );
}
