import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { formatCount } from '@/core/domain/displayText';
import { spacing } from '@/theme';

interface GroupBadgesProps {
  memberCount: number | undefined;
  isJoined: boolean;
}

export function GroupBadges({ memberCount = 0, isJoined }: GroupBadgesProps) {
  return (
    <View style={styles.badges}>
      {/* Most groups also have members who do not use the app. */}
      <Badge icon={UserRound} label={`${formatCount(memberCount, 'member')} on Emmaus`} />
      {isJoined && <Badge icon={Check} tone="success" label="Joined" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
