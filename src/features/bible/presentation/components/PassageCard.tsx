import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout, spacing } from '@/theme';

import { formatPassage, type Passage } from '../../domain/passage';
import { openPassage } from '../openPassage';

interface PassageCardProps {
  passage: Passage;
  lineLimit?: number;
  /** An `IconButton` for the top corner. */
  action?: ReactNode;
  /** The passage's text. */
  children: ReactNode;
}

/** Opens the reader at `passage`. */
export function PassageCard({ passage, lineLimit, action, children }: PassageCardProps) {
  return (
    <Card isFlush>
      <Touchable label={null} onPress={() => openPassage(passage)} style={styles.content}>
        <Text variant="label" color="primary" style={styles.reference}>
          {formatPassage(passage)}
        </Text>
        <Text variant="excerpt" numberOfLines={lineLimit}>
          {children}
        </Text>
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  reference: { marginRight: layout.touchTarget },
  action: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
