import type { Church } from '@emmaus/contracts/curated/collections';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';

import { ChurchActions } from './ChurchActions';
import { ChurchSummary } from './ChurchSummary';
import { OutreachList } from './OutreachList';
import { describeServiceTimes, getServiceTimesTitle } from '../../domain/church';
import { openChurch } from '../churchLinks';

export const FeaturedChurchCard = memo(function FeaturedChurchCard({ church }: { church: Church }) {
  return (
    <Card>
      <Touchable label={null} onPress={() => openChurch(church)} style={styles.content}>
        <ChurchSummary church={church} />
        <View style={styles.section}>
          <Text variant="overline" color="textSecondary">
            {getServiceTimesTitle(church)}
          </Text>
          <Text variant="bodySmall">{describeServiceTimes(church)}</Text>
        </View>
        {church.outreach.length > 0 ? (
          <View style={styles.section}>
            <Text variant="overline" color="textSecondary">
              Outreach and support
            </Text>
            <OutreachList ministries={church.outreach} />
          </View>
        ) : (
          church.description && (
            <Text variant="bodySmall" color="textSecondary">
              {church.description}
            </Text>
          )
        )}
      </Touchable>
      <ChurchActions church={church} isCompact />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md, marginBottom: spacing.xs },
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
