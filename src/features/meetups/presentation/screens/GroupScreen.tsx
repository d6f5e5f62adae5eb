import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { MissingItemScreen } from '@/core/presentation/components/MissingItemScreen';
import { useCuratedRefresh } from '@/features/content/presentation/hooks/useCuratedSync';

import { GroupDetails } from '../components/GroupDetails';
import { MembershipButton } from '../components/MembershipButton';
import { useGroups } from '../hooks/useGroups';

const TITLE = 'Group';

export function GroupScreen() {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const groups = useGroups();
  const refreshGroups = useCuratedRefresh('meetupGroups');
  const group = groups?.find(({ id }) => id === groupId);
  if (!group) return <MissingItemScreen title={TITLE} isLoading={!groups} />;
  return (
    <Screen title={TITLE} footer={<MembershipButton groupId={group.id} />}>
      <ScreenScrollView onRefresh={refreshGroups}>
        <GroupDetails group={group} />
      </ScreenScrollView>
    </Screen>
  );
}
