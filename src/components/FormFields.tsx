import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChipField } from './ChipRow';
import type { FieldProps } from './Field';
import type { Option } from './option.types';
import { SelectField } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

/** Binds a control to one field of a react-hook-form form. */
interface BindingProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

type ChoiceFieldProps<Input extends FieldValues, Output> = BindingProps<Input, Output> &
  Omit<FieldProps, 'error'> & { options: readonly Option<unknown>[] };

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BindingProps<Input, Output> & Omit<TextFieldProps, 'value' | 'error'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: ChoiceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField<unknown>
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormChipField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: ChoiceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipField<unknown>
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
