import type { LiveTalk } from '@emmaus/contracts/liveTalks';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { BAR_MAX_FONT_SCALE, createThemedStyles, radii, spacing } from '@/theme';

import { ReminderButton } from './ReminderButton';
import { useTalkState } from '../hooks/useTalkState';

/** The trailing element of a talk's row: "Remind me" before the talk, and "Live" during it. */
export function TalkAccessory({ talk }: { talk: LiveTalk }) {
  const styles = useStyles();
  const state = useTalkState(talk);
  if (state === 'scheduled') return <ReminderButton talk={talk} />;
  if (state !== 'live') return null;
  return (
    <View style={styles.badge}>
      <View style={styles.dot} />
      <Text variant="tag" color="primary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        Live
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    backgroundColor: colors.primaryMuted,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, backgroundColor: colors.primary, borderRadius: radii.pill },
}));
