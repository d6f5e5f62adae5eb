import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Field, useControlStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { ChoiceProps } from './option.types';
import { SelectSheet } from './SelectSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SelectField<Value>({
  label,
  hint,
  error,
  ...choiceProps
}: FieldProps & ChoiceProps<Value>) {
  const controlStyles = useControlStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choiceProps.options.find((option) => option.value === choiceProps.value);
  const valueLabel = selectedOption?.label ?? 'Choose';
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        style={[controlStyles.box, !!error && controlStyles.invalid]}
      >
        <Text color={selectedOption ? 'text' : 'textSecondary'} style={styles.value}>
          {valueLabel}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
      <SelectSheet
        {...choiceProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
