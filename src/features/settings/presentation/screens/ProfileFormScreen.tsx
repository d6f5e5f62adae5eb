import { editableProfileSchema, type EditableProfile } from '@emmaus/contracts/profile';
import { useMutation } from '@tanstack/react-query';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/screen/FormScreen';
import { showToast } from '@/components/Toast';
import { DiscardChangesDialog } from '@/core/presentation/components/DiscardChangesDialog';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { useCloseWhenSaved } from '@/core/presentation/hooks/useCloseWhenSaved';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { ProfileFields } from '@/features/auth/presentation/components/ProfileFields';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { updateProfile } from '../../data/profile.repository';

const TITLE = 'Edit profile';

const INVITATION = {
  icon: UserRoundPen,
  title: 'Make yourself at home',
  message: 'Sign in to choose the name and photo that other members see.',
};

function EditProfileForm() {
  const { backend } = useServices();
  const { id, displayName, bio, denomination, photoUrl } = useMember();
  const form = useForm({
    resolver: createFormResolver(editableProfileSchema),
    defaultValues: { displayName, bio: bio ?? '', denomination, photoUrl },
  });
  const update = useMutation({
    mutationFn: (profile: EditableProfile) => updateProfile(backend, id, profile),
    onSuccess: () => showToast('Your profile is saved.'),
  });

  useCloseWhenSaved(update.isSuccess);

  return (
    <FormScreen
      title={TITLE}
      footer={
        <Button
          label="Save"
          isBusy={update.isPending}
          onPress={form.handleSubmit((profile) => update.mutate(profile))}
        />
      }
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <DiscardChangesDialog hasChanges={form.formState.isDirty && !update.isSuccess} />
    </FormScreen>
  );
}

export function ProfileFormScreen() {
  return (
    <MemberGate title={TITLE} invitation={INVITATION}>
      <EditProfileForm />
    </MemberGate>
  );
}
