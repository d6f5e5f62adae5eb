import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Note } from '@/components/Note';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatCount } from '@/core/domain/displayText';
import { spacing } from '@/theme';

import { WelcomeRow } from './WelcomeBadge';

const QUESTION = 'Affirming or friendly?';

/** The count above a list of churches, and the explanation of their badges. */
export function ChurchListHeading({ churchCount }: { churchCount: number }) {
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.count}>
        {formatCount(churchCount, 'church', 'churches')}
      </Text>
      <Button
        label={QUESTION}
        icon={CircleQuestionMark}
        variant="plain"
        isCompact
        onPress={() => setIsExplanationOpen(true)}
        style={styles.button}
      />
      <Sheet
        title={QUESTION}
        isOpen={isExplanationOpen}
        onClose={() => setIsExplanationOpen(false)}
      >
        <ListGroup>
          <WelcomeRow welcome="affirming" />
          <WelcomeRow welcome="friendly" />
        </ListGroup>
        <Note icon={Info}>
          These are our labels, based on public information. Churches change, so ask about what
          matters to you.
        </Note>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  count: { flexGrow: 1 },
  button: { maxWidth: '100%', paddingHorizontal: 0 },
});
