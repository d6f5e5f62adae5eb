import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { brand, createThemedStyles, layout, radii, spacing } from '@/theme';

import { FieldMessage } from './Field';
import { playLightHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

export function Checkbox({ label, value, onChange, error }: CheckboxProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Touchable
        label={label}
        role="checkbox"
        aria-checked={value}
        onPress={() => {
          playLightHaptic();
          onChange(!value);
        }}
        style={styles.row}
      >
        <View style={[styles.box, !!error && styles.invalid, value && styles.checked]}>
          {value && <Icon icon={Check} color="onBrand" size={16} />}
        </View>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  row: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.textSecondary,
    borderRadius: radii.small,
    borderWidth: 2,
  },
  invalid: { borderColor: colors.error },
  checked: { backgroundColor: brand.violet, borderColor: brand.violet },
  label: { flex: 1 },
}));
