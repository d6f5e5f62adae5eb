import { DENOMINATION_LABELS, denominationSchema } from '@emmaus/contracts/denomination';
import { BIO_MAX_LENGTH, DISPLAY_NAME_MAX_LENGTH } from '@emmaus/contracts/profile';
import { useFormContext } from 'react-hook-form';
import { View, type ViewProps } from 'react-native';

import { FormSelectField, FormTextField } from '@/components/FormFields';

import { PhotoField } from './PhotoField';
import type { ProfileInput } from '../../domain/profileSetupForm';

const DENOMINATION_OPTIONS = denominationSchema.options.map((value) => ({
  value,
  label: DENOMINATION_LABELS[value],
}));

interface ProfileFieldsProps {
  onDenominationLayout?: ViewProps['onLayout'];
}

/** The fields that other members see. Place it inside a `FormProvider`. */
export function ProfileFields({ onDenominationLayout }: ProfileFieldsProps) {
  const { control } = useFormContext<ProfileInput>();
  return (
    <>
      <PhotoField control={control} />
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Every member can see it. A nickname is fine."
        limit={DISPLAY_NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="bio"
        label="About you (optional)"
        limit={BIO_MAX_LENGTH}
        multiline
      />
      <View onLayout={onDenominationLayout}>
        <FormSelectField
          control={control}
          name="denomination"
          label="Denomination"
          options={DENOMINATION_OPTIONS}
        />
      </View>
    </>
  );
}
