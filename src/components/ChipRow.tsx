import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/theme';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { ChoiceProps } from './option.types';

/** Scrolls sideways, from edge to edge of a screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** One chip for each option, for a `ChipRow`. */
export function ChoiceChips<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A form field for a short list of options. */
export function ChipField<Value>({
  label,
  hint,
  error,
  ...choiceProps
}: FieldProps & ChoiceProps<Value>) {
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.wrapping}>
        <ChoiceChips {...choiceProps} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -layout.gutter,
    marginVertical: -spacing.xs,
  },
  row: { gap: spacing.sm, paddingHorizontal: layout.gutter },
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
