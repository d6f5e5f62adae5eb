import { textLimits } from '@emmaus/contracts/text';
import { Controller, type Control } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

import { FormChipField, FormSelectField, FormTextField } from '@/components/FormFields';
import { TextField } from '@/components/TextField';

import { CoordinatesField } from './CoordinatesField';
import { NextMeetingField } from './NextMeetingField';
import type { FieldDefinition, FormValues, TextFormat } from '../contentTypes/contentType.types';

const MAX_CHIP_COUNT = 4;

const INPUT_PROPS: Record<TextFormat, TextInputProps> = {
  name: { autoCapitalize: 'words' },
  paragraph: { multiline: true },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
  date: { keyboardType: 'numbers-and-punctuation' },
};

interface ContentFieldProps {
  control: Control<FormValues>;
  schema: z.ZodObject;
  definition: FieldDefinition;
}

export function ContentField({ control, schema, definition }: ContentFieldProps) {
  if (definition.kind === 'coordinates') return <CoordinatesField control={control} />;
  if (definition.kind === 'nextMeeting') return <NextMeetingField control={control} />;

  const { name, label, hint } = definition;
  switch (definition.kind) {
    case 'text': {
      const fieldSchema: z.ZodType | undefined = schema.shape[name];
      return (
        <FormTextField
          {...(definition.format && INPUT_PROPS[definition.format])}
          control={control}
          name={name}
          label={label}
          hint={hint}
          limit={fieldSchema && textLimits.get(fieldSchema)?.maxLength}
        />
      );
    }
    case 'choice': {
      const ChoiceField =
        definition.options.length <= MAX_CHIP_COUNT ? FormChipField : FormSelectField;
      return (
        <ChoiceField
          control={control}
          name={name}
          label={label}
          hint={hint}
          options={definition.options}
        />
      );
    }
    case 'lines':
      return (
        <Controller
          control={control}
          name={name}
          render={({ field, fieldState: { error } }) => (
            <TextField
              label={label}
              hint={hint}
              // The error of one line has no message of its own.
              error={error && (error.message ?? 'One of these lines is too long.')}
              multiline
              value={Array.isArray(field.value) ? field.value.join('\n') : ''}
              onChangeText={(text) => field.onChange(text.split('\n'))}
            />
          )}
        />
      );
  }
}
