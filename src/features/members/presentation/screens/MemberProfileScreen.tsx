import { idSchema } from '@emmaus/contracts/document';
import { router, useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Note } from '@/components/Note';
import { navigateBack } from '@/components/screen/navigateBack';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { EditorActions } from '@/features/moderation/presentation/components/EditorActions';
import { ReportSheet } from '@/features/reports/presentation/components/ReportSheet';

import { BlockDialog } from '../components/BlockDialog';
import { MessageButton } from '../components/MessageButton';
import { ProfileCard, ProfileCardSkeleton } from '../components/ProfileCard';
import { SafetyActions } from '../components/SafetyActions';
import { useIsMemberVisible } from '../hooks/useIsMemberVisible';
import { useProfile } from '../hooks/useProfile';

const TITLE = 'Member';
const INVITATION = {
  icon: UserRound,
  title: 'Profiles are for members',
  message: 'Sign in to meet the people who walk this road with you.',
};

export function MemberProfileScreen() {
  const userId = idSchema.safeParse(useLocalSearchParams().userId).data ?? null;
  return (
    <MemberGate title={TITLE} invitation={INVITATION}>
      <Screen title={TITLE}>
        {userId ? (
          <MemberProfile key={userId} userId={userId} />
        ) : (
          <ScreenScrollView>
            <UnavailableNotice />
          </ScreenScrollView>
        )}
      </Screen>
    </MemberGate>
  );
}

function UnavailableNotice() {
  return (
    <EmptyState
      icon={UserRound}
      title="This member is unavailable"
      message="We can’t show you this profile."
      action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
    />
  );
}

function MemberProfile({ userId }: { userId: string }) {
  const viewer = useMember();
  const isOnline = useIsOnline();
  const isMemberVisible = useIsMemberVisible();
  const { data: profile, error, refetch } = useProfile(userId, { staleTime: 0 });
  const [openDialog, setOpenDialog] = useState<'report' | 'block' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  const isOwnProfile = userId === viewer.id;
  // An editor also gets the profile of a suspended member, and across a block.
  const canContact = !isOwnProfile && profile?.status === 'active' && isMemberVisible(userId);
  const canModerate = !isOwnProfile && viewer.role === 'editor';

  return (
    <>
      <ScreenScrollView>
        {profile === undefined && (
          <QueryFallback error={error} onRetry={refetch} skeleton={<ProfileCardSkeleton />} />
        )}
        {profile === null && <UnavailableNotice />}
        {profile && !isOnline && <OfflineNotice />}
        {profile && <ProfileCard profile={profile} />}
        {isOwnProfile && (
          <>
            <Button
              label="Edit profile"
              icon={UserRoundPen}
              variant="secondary"
              onPress={() => router.push('/settings/profile')}
            />
            <Note icon={Eye}>This is how other members see you.</Note>
          </>
        )}
        {canContact && (
          <>
            <MessageButton userId={userId} />
            <SafetyActions
              onReport={() => setOpenDialog('report')}
              onBlock={() => setOpenDialog('block')}
            />
          </>
        )}
        {profile && canModerate && <EditorActions profile={profile} />}
      </ScreenScrollView>
      <ReportSheet
        target={{ targetType: 'user', targetId: userId, parentId: null }}
        authorId={userId}
        isOpen={openDialog === 'report'}
        onClose={closeDialog}
      />
      <BlockDialog userId={userId} isOpen={openDialog === 'block'} onClose={closeDialog} />
    </>
  );
}
