import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { layout, spacing } from '@/theme';

import { IncomingMessage } from './IncomingMessage';
import { OutgoingMessage } from './OutgoingMessage';
import type { TimelineRow } from '../../domain/timeline';

export interface MessageControls {
  /** Shows a menu button beside every message. */
  isSelecting: boolean;
  onOpenMenu: (row: TimelineRow) => void;
  onRetry: (row: TimelineRow) => void;
}

/** Takes the row's fields as separate props, so that `memo` compares them by value. */
export const MessageRow = memo(function MessageRow({
  isSelecting,
  onOpenMenu,
  onRetry,
  ...row
}: TimelineRow & MessageControls) {
  const openMenu = () => onOpenMenu(row);
  const hasMenuButton = row.state === 'failed' || (isSelecting && !row.isErased);
  const accessory = (
    <View style={styles.accessory}>
      {hasMenuButton && (
        <IconButton
          icon={Ellipsis}
          label="Message options"
          variant="plain"
          color={isSelecting ? 'secondary' : 'textSecondary'}
          onPress={openMenu}
        />
      )}
    </View>
  );

  return (
    <View style={row.isFirstInGroup ? styles.firstInGroup : styles.grouped}>
      {row.dayLabel !== null && (
        <Text role="heading" variant="caption" color="textSecondary" style={styles.day}>
          {row.dayLabel}
        </Text>
      )}
      {row.isOwn ? (
        <OutgoingMessage
          row={row}
          accessory={accessory}
          onOpenMenu={openMenu}
          onRetry={() => onRetry(row)}
        />
      ) : (
        <IncomingMessage row={row} accessory={accessory} onOpenMenu={openMenu} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  firstInGroup: { paddingTop: spacing.sm },
  grouped: { paddingTop: spacing.xs },
  day: { paddingVertical: spacing.sm, textAlign: 'center' },
  accessory: { width: layout.touchTarget, alignSelf: 'center' },
});
