import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { typography } from '@/theme';

import { CharacterCounter } from './CharacterCounter';
import { Field, useControlStyles, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength' | 'onFocus'> {
  value: string;
  icon?: IconComponent;
  /** Shows a counter near this length. Longer text is kept, so that a paste loses nothing. */
  limit?: number;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  limit,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      counter={limit !== undefined && <CharacterCounter text={inputProps.value} limit={limit} />}
    >
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.focused,
          !!error && controlStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: 'stretch' },
  multiline: { minHeight: 104, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
