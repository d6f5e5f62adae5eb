import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useEffect } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormChipField } from '@/components/FormFields';
import { FormScreen } from '@/components/screen/FormScreen';
import { navigateBack } from '@/components/screen/navigateBack';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { useIsPasskeySupported } from '@/features/passkeys/presentation/hooks/useIsPasskeySupported';
import { useServices } from '@/services/ServicesContext';

import { cancelRegistration, createProfile } from '../../data/account.repository';
import { profileSetupFormSchema, type ProfileSetup } from '../../domain/profileSetupForm';
import { ConsentCard } from '../components/ConsentCard';
import { LeaveSetupDialog } from '../components/LeaveSetupDialog';
import { ProfileFields } from '../components/ProfileFields';
import { useAccount } from '../hooks/useAccount';
import { useScrollToSetupError } from '../hooks/useScrollToSetupError';

const AGE_GROUP_OPTIONS = [
  { value: 'adult', label: '18 or older' },
  { value: 'teen', label: '13–17' },
  { value: 'child', label: 'Under 13' },
];

export function ProfileSetupScreen() {
  const { backend } = useServices();
  const { status } = useAccount();
  const isFocused = useIsFocused();
  const isPasskeySupported = useIsPasskeySupported();
  const { scrollViewRef, scrollToError, recordDenominationLayout } = useScrollToSetupError();
  const form = useForm({
    resolver: createFormResolver(profileSetupFormSchema),
    defaultValues: { displayName: '', bio: '', photoUrl: null, hasConsented: false },
  });
  const { control, handleSubmit } = form;
  const isChild = useWatch({ control, name: 'ageGroup' }) === 'child';

  const creation = useMutation({
    mutationFn: (setup: ProfileSetup) => createProfile(backend, setup),
  });
  const cancellation = useMutation({ mutationFn: () => cancelRegistration(backend) });

  const shouldLeave = isFocused && status !== 'needsProfile' && status !== 'loading';
  const shouldOfferPasskey = status === 'active' && !creation.isIdle && isPasskeySupported;
  useEffect(() => {
    if (!shouldLeave) return;
    if (shouldOfferPasskey) router.replace('/passkey-offer');
    else navigateBack();
  }, [shouldLeave, shouldOfferPasskey]);

  return (
    <FormScreen
      title="Your profile"
      scrollViewRef={scrollViewRef}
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
            onPress={handleSubmit((setup) => creation.mutate(setup), scrollToError)}
          />
        )
      }
    >
      {!isChild && (
        <FormProvider {...form}>
          <ProfileFields onDenominationLayout={recordDenominationLayout} />
        </FormProvider>
      )}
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
      <LeaveSetupDialog />
    </FormScreen>
  );
}
