import {
  GROUP_DESCRIPTION_MAX_LENGTH,
  GROUP_NAME_MAX_LENGTH,
  GROUP_SCHEDULE_MAX_LENGTH,
} from '@emmaus/contracts/curated/meetupGroup';
import type { ProposedGroup } from '@emmaus/contracts/meetups';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormSelectField, FormTextField } from '@/components/FormFields';
import { FormScreen } from '@/components/screen/FormScreen';
import { showToast } from '@/components/Toast';
import { DiscardChangesDialog } from '@/core/presentation/components/DiscardChangesDialog';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { useNow } from '@/core/presentation/hooks/useNow';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { COUNTRY_OPTIONS } from '@/features/map/domain/regionNames';
import { isRestrictedCountry } from '@/features/nearby/domain/restrictedCountries';
import { useServices } from '@/services/ServicesContext';

import { proposeGroup } from '../../data/meetup.repository';
import { createProposalFormSchema } from '../../domain/proposalForm';
import { NextMeetingField } from '../components/NextMeetingField';
import { PinField } from '../components/PinField';
import { PROPOSAL_INVITATION } from '../proposalInvitation';

const TITLE = 'Propose a group';

export function ProposeGroupScreen() {
  return (
    <MemberGate title={TITLE} invitation={PROPOSAL_INVITATION}>
      <ProposalForm />
    </MemberGate>
  );
}

function ProposalForm() {
  const { backend } = useServices();
  const [proposalId] = useState(() => randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(createProposalFormSchema(useNow())),
    defaultValues: {
      name: '',
      description: '',
      city: '',
      schedule: '',
      website: '',
      nextMeetingAt: null,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  });
  const countryCode = useWatch({ control, name: 'countryCode' });
  const pin = useController({ control, name: 'position' });
  const nextMeeting = useController({ control, name: 'nextMeetingAt' });

  const {
    mutate: sendProposal,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: (group: ProposedGroup) => proposeGroup(backend, proposalId, group),
    onSuccess: () => showToast('Sent to our editors. Thank you.'),
  });

  // In an effect, so that DiscardChangesDialog has stopped guarding the screen.
  useEffect(() => {
    if (isSuccess) router.dismissTo('/meet/proposals');
  }, [isSuccess]);

  const submitForm = handleSubmit(
    (group) => sendProposal(group),
    // The invalid field can be out of view.
    () => showToast('Please check the marked fields.', 'error'),
  );

  return (
    <FormScreen
      title={TITLE}
      footer={
        <Button label="Send for review" isBusy={isPending || isSuccess} onPress={submitForm} />
      }
    >
      <Banner
        icon={Globe}
        tone="info"
        title="This listing will be public"
        message="Once an editor approves it, anyone can read it, even without an account. Your name is never shown with it."
      />
      <FormTextField
        control={control}
        name="name"
        label="Group name"
        limit={GROUP_NAME_MAX_LENGTH}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="description"
        label="About the group"
        hint="Who it is for, and what happens at a meeting."
        limit={GROUP_DESCRIPTION_MAX_LENGTH}
        multiline
      />
      <FormTextField control={control} name="city" label="City" autoCapitalize="words" />
      <FormSelectField
        control={control}
        name="countryCode"
        label="Country"
        options={COUNTRY_OPTIONS}
      />
      {isRestrictedCountry(countryCode) && (
        <Banner
          icon={ShieldAlert}
          tone="warning"
          title="A public listing can be dangerous here"
          message="This country’s laws can be used against LGBTQ people. Propose only a group that is already public, and pin only its city."
        />
      )}
      <PinField
        key={countryCode}
        countryCode={countryCode}
        value={pin.field.value}
        onChange={pin.field.onChange}
        error={pin.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="schedule"
        label="Schedule (optional)"
        placeholder="Sundays, 5 pm"
        limit={GROUP_SCHEDULE_MAX_LENGTH}
      />
      <NextMeetingField
        value={nextMeeting.field.value}
        onChange={nextMeeting.field.onChange}
        error={nextMeeting.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="website"
        label="Website (optional)"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DiscardChangesDialog hasChanges={formState.isDirty && !isSuccess} />
    </FormScreen>
  );
}
