import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label above a form control, and the hint or error under it. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {counter}
      </View>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

export function FieldMessage({ hint, error }: Omit<FieldProps, 'label'>) {
  if (error) {
    return (
      <Text variant="caption" color="error" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}

/** The box of a text field, a select or a date field. */
export const useControlStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  focused: { borderColor: colors.secondary },
  invalid: { borderColor: colors.error },
}));

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
});
