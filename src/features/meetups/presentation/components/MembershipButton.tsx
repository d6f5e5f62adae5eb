import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '@/components/Button';
import { playLightHaptic } from '@/components/haptics';
import { Note } from '@/components/Note';
import { useAccount } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { meetupKeys, setGroupMembership } from '../../data/meetup.repository';
import { useJoinedGroupIds } from '../hooks/useJoinedGroupIds';

export function MembershipButton({ groupId }: { groupId: string }) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const { status } = useAccount();
  const { joinedGroupIds, error, isOffline, retry } = useJoinedGroupIds();
  const change = useMutation({
    mutationFn: (isJoined: boolean) => setGroupMembership(backend, groupId, isJoined),
    onSuccess() {
      playLightHaptic();
      return queryClient.invalidateQueries({ queryKey: meetupKeys.countSync });
    },
  });

  if (status === 'visitor') {
    return <Button label="Sign in to join" onPress={() => router.push('/sign-in')} />;
  }
  if (status === 'needsProfile') {
    return (
      <Button label="Finish your profile to join" onPress={() => router.push('/profile-setup')} />
    );
  }
  if (status === 'suspended') {
    return <Note icon={CircleAlert}>A suspended account can’t join groups.</Note>;
  }
  if (isOffline) return <Note icon={WifiOff}>You are offline. Connect to join or leave.</Note>;
  if (error)
    return <Button label="Check my membership again" variant="secondary" onPress={retry} />;

  const isJoined = joinedGroupIds?.has(groupId) ?? false;
  return (
    <Button
      label={isJoined ? 'Leave' : 'Join'}
      variant={isJoined ? 'secondary' : 'primary'}
      isBusy={!joinedGroupIds || change.isPending}
      onPress={() => change.mutate(!isJoined)}
    />
  );
}
