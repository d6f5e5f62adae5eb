import type { LiveTalk } from '@emmaus/contracts/liveTalks';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { formatClockTime } from '@/core/domain/formatTime';
import { BAR_MAX_FONT_SCALE, createThemedStyles, radii, spacing } from '@/theme';

import { TalkAccessory } from './TalkAccessory';
import { useTalkState } from '../hooks/useTalkState';

interface TalkSummaryProps {
  talk: LiveTalk;
  onLongPress: () => void;
}

/** The date, topic and time of a talk. A press opens its room. */
export function TalkSummary({ talk, onLongPress }: TalkSummaryProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const state = useTalkState(talk);
  const startTime = formatClockTime(talk.startsAt);
  const captions = {
    scheduled: `${startTime} · ${talk.durationMin} min`,
    live: `Until ${formatClockTime(talk.endsAt)}`,
    ended: `${startTime} · Ended`,
    cancelled: 'Canceled',
  };
  return (
    <View style={styles.panel}>
      <Touchable
        label={null}
        accessibilityHint="Opens the discussion"
        onPress={() => router.push(`/rooms/${talk.roomId}`)}
        onLongPress={onLongPress}
        style={[styles.content, hasLargeText && styles.stacked]}
      >
        <View style={styles.date}>
          <Text variant="overline" color="primary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {format(talk.startsAt, 'MMM')}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {format(talk.startsAt, 'd')}
          </Text>
        </View>
        <View style={styles.text}>
          <Text variant="subheading" style={state === 'cancelled' && styles.cancelledTopic}>
            {talk.topic}
          </Text>
          <Text variant="caption" color="textSecondary">
            {captions[state]}
          </Text>
        </View>
      </Touchable>
      <TalkAccessory talk={talk} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  date: {
    minWidth: 48,
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.control - 2,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  cancelledTopic: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
