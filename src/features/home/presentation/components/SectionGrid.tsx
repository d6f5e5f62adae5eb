import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { useGutter } from '@/components/screen/screenLayout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import { HOME_SECTIONS } from '../homeSections';

const MAX_COLUMN_COUNT = 4;
/** Fits the longest word of a label at the default text size. */
const MIN_COLUMN_WIDTH = 64;

export function SectionGrid() {
  const { useFontScale } = useServices();
  const gridWidth = useWindowDimensions().width - 2 * (useGutter() + spacing.sm);
  const fittingColumnCount = Math.floor(gridWidth / (MIN_COLUMN_WIDTH * useFontScale()));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  return (
    <Card isFlush style={styles.grid}>
      {HOME_SECTIONS.map(({ title, icon, tone, href }) => (
        <Touchable
          key={title}
          label={title}
          onPress={() => router.navigate(href)}
          style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <IconTile icon={icon} tone={tone} size={52} />
          <Text variant="tag" align="center">
            {title}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 3, paddingVertical: spacing.sm },
});
