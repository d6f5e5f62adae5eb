import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '@/theme';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

/** Rows in one card, with dividers between them. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card isFlush>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.md },
  dividedRow: { borderTopColor: colors.border, borderTopWidth: 1 },
}));
