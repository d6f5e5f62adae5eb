import { DENOMINATION_LABELS, denominationSchema } from '@emmaus/contracts/denomination';
import { BIO_MAX_LENGTH, DISPLAY_NAME_MAX_LENGTH } from '@emmaus/contracts/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormChipField, FormSelectField, FormTextField } from '@/components/FormFields';
import { FormScreen } from '@/components/screen/FormScreen';
import { navigateBack } from '@/components/screen/navigateBack';
import { useServices } from '@/services/ServicesContext';

import { cancelRegistration, createProfile } from '../../data/account.repository';
import { profileSetupFormSchema, type ProfileSetup } from '../../domain/profileSetupForm';
import { ConsentCard } from '../components/ConsentCard';
import { useAccount } from '../hooks/useAccount';

const DENOMINATION_OPTIONS = denominationSchema.options.map((value) => ({
  value,
  label: DENOMINATION_LABELS[value],
}));

const AGE_GROUP_OPTIONS = [
  { value: 'adult', label: '18 or older' },
  { value: 'teen', label: '13–17' },
  { value: 'child', label: 'Under 13' },
];

export function ProfileSetupScreen() {
  const { backend } = useServices();
  const { status } = useAccount();
  const [isDeclining, setIsDeclining] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSetupFormSchema),
    defaultValues: { displayName: '', bio: '', hasConsented: false },
  });
  const isChild = useWatch({ control, name: 'ageGroup' }) === 'child';

  const creation = useMutation({
    mutationFn: (setup: ProfileSetup) => createProfile(backend, setup),
  });
  const cancellation = useMutation({ mutationFn: () => cancelRegistration(backend) });

  useEffect(() => {
    if (status !== 'needsProfile' && status !== 'loading') navigateBack();
  }, [status]);

  return (
    <FormScreen
      title="Your profile"
      onBack={() => setIsDeclining(true)}
      footer={
        isChild ? (
          <Button
            label="Continue without an account"
            isBusy={cancellation.isPending}
            onPress={cancellation.mutate}
          />
        ) : (
          <Button
            label="Join Emmaus"
            isBusy={creation.isPending || creation.isSuccess}
            onPress={handleSubmit((setup) => creation.mutate(setup))}
          />
        )
      }
    >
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
      <FormSelectField
        control={control}
        name="denomination"
        label="Denomination"
        options={DENOMINATION_OPTIONS}
      />
      <FormChipField
        control={control}
        name="ageGroup"
        label="Age group"
        hint="Never shown to anyone. Friends Near and direct messages are for adults."
        options={AGE_GROUP_OPTIONS}
      />
      {isChild ? (
        <Banner
          icon={Heart}
          tone="secondary"
          title="You are welcome here"
          message="Accounts start at 13, so we’ll erase your email address. The prayers, the Bible and the helplines are all yours without one."
        />
      ) : (
        <Controller
          control={control}
          name="hasConsented"
          render={({ field, fieldState }) => (
            <ConsentCard
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <ConfirmDialog
        title="Leave without joining?"
        message="We’ll erase your email address and what you entered here. You can keep reading as a visitor."
        confirmLabel="Erase and leave"
        cancelLabel="Keep going"
        isOpen={isDeclining}
        isBusy={cancellation.isPending}
        onConfirm={cancellation.mutate}
        onClose={() => setIsDeclining(false)}
      />
    </FormScreen>
  );
}
