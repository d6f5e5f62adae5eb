import type { Profile } from '@emmaus/contracts/profile';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';

import { Avatar } from '@/components/Avatar';
import { Note } from '@/components/Note';
import { Screen } from '@/components/screen/Screen';
import { useSheetSubject } from '@/components/useSheetSubject';
import { formatDay } from '@/core/domain/formatTime';
import { LiveScreenList } from '@/core/presentation/components/LiveScreenList';
import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { useNow } from '@/core/presentation/hooks/useNow';
import { EditorGate } from '@/features/editor/presentation/components/EditorGate';
import { MemberActionCard } from '@/features/members/presentation/components/MemberActionCard';
import { useServices } from '@/services/ServicesContext';

import { createSuspendedMembersSource } from '../../data/suspension.repository';
import { ReinstateDialog } from '../components/ReinstateDialog';

const TITLE = 'Suspended members';
const PAGE_SIZE = 30;
const EMPTY_STATE = {
  icon: UserRoundCheck,
  title: 'Nobody is suspended',
  message: 'You can suspend a member from a report or from their profile, and reinstate them here.',
};

export function SuspendedMembersScreen() {
  return (
    <EditorGate title={TITLE}>
      <SuspendedMembers />
    </EditorGate>
  );
}

function SuspendedMembers() {
  const { backend } = useServices();
  const now = useNow();
  const dialog = useSheetSubject<Profile>();
  const profiles = useLiveList({
    createSource: (rowLimit) => createSuspendedMembersSource(backend, rowLimit),
    pageSize: PAGE_SIZE,
  });

  return (
    <Screen title={TITLE}>
      <LiveScreenList
        list={profiles}
        header={
          <Note icon={Info}>They can still read and pray, and download or delete their data.</Note>
        }
        emptyState={EMPTY_STATE}
        renderItem={({ item: profile }) => (
          <MemberActionCard
            leading={
              <Avatar
                id={profile.id}
                name={profile.displayName}
                photoUrl={profile.photoUrl}
                size={44}
              />
            }
            title={profile.displayName}
            subtitle={`Joined · ${formatDay(profile.createdAt, now)}`}
            onPress={() => router.push(`/members/${profile.id}`)}
            actionLabel="Reinstate"
            onAction={() => dialog.open(profile)}
          />
        )}
      />
      {dialog.subject && (
        <ReinstateDialog profile={dialog.subject} isOpen={dialog.isOpen} onClose={dialog.close} />
      )}
    </Screen>
  );
}
