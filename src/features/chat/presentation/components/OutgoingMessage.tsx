import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatClockTime } from '@/core/domain/formatTime';
import { fonts, spacing } from '@/theme';

import { MessageBubble } from './MessageBubble';
import type { DeliveryState } from '../../domain/pendingMessages';
import type { TimelineRow } from '../../domain/timeline';

const STATE_ICON_SIZE = 14;

interface OutgoingMessageProps {
  row: TimelineRow;
  /** Fills the margin beside the bubble. */
  accessory: ReactNode;
  onOpenMenu: () => void;
  onRetry: () => void;
}

export function OutgoingMessage({ row, accessory, onOpenMenu, onRetry }: OutgoingMessageProps) {
  const hasFailed = row.state === 'failed';
  return (
    <View style={[styles.message, row.isFirstInGroup && styles.firstInGroup]}>
      {row.isAfterGap && !hasFailed && (
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatClockTime(row.sentAt)}
        </Text>
      )}
      <View style={styles.line}>
        {accessory}
        <MessageBubble
          text={row.text}
          variant={hasFailed ? 'failed' : 'outgoing'}
          isFirstInGroup={row.isFirstInGroup}
          label={`You: ${row.text}`}
          onPress={hasFailed ? onRetry : onOpenMenu}
          onLongPress={onOpenMenu}
        />
      </View>
      {row.isStateShown && <DeliveryStatus state={row.state} onRetry={onRetry} />}
    </View>
  );
}

function DeliveryStatus({ state, onRetry }: { state: DeliveryState; onRetry: () => void }) {
  if (state === 'failed') {
    return (
      <Touchable label={null} hitSlop={spacing.lg} onPress={onRetry} style={styles.status}>
        <Icon icon={RotateCw} color="error" size={STATE_ICON_SIZE} />
        <Text variant="caption" color="error" style={styles.failure}>
          Failed · Tap to retry
        </Text>
      </Touchable>
    );
  }
  return (
    <View aria-live="polite" style={styles.status}>
      <Icon icon={state === 'sent' ? Check : Clock} color="textSecondary" size={STATE_ICON_SIZE} />
      <Text variant="caption" color="textSecondary">
        {state === 'sent' ? 'Sent' : 'Sending'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', gap: spacing.xs, paddingStart: spacing.xl },
  firstInGroup: { marginTop: spacing.xs },
  time: { marginEnd: spacing.xs },
  line: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'flex-end' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  failure: { fontFamily: fonts.semibold },
});
