import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { spacing } from '@/theme';

import { getScriptureSize } from './VerseParagraph';
import { storedTextSizePercent } from '../../data/bible.storage';

const MIN_PERCENT = 80;
const MAX_PERCENT = 180;
const STEP_PERCENT = 10;

export function TextSizePicker() {
  const { value: percent, updateValue } = useStoredValue(storedTextSizePercent);
  return (
    <>
      <Card>
        <Text variant="scripture" align="center" style={getScriptureSize(percent)}>
          Jehovah is my shepherd; I shall not want.
        </Text>
      </Card>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label="Smaller text"
          isDisabled={percent <= MIN_PERCENT}
          onPress={() => updateValue(() => percent - STEP_PERCENT)}
        />
        <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
          {percent}%
        </Text>
        <IconButton
          icon={Plus}
          label="Larger text"
          isDisabled={percent >= MAX_PERCENT}
          onPress={() => updateValue(() => percent + STEP_PERCENT)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  value: { minWidth: 96 },
});
