import {
  DISCUSSION_TITLE_MAX_LENGTH,
  DISCUSSION_TOPIC_MAX_LENGTH,
  discussionFieldsSchema,
  type DiscussionFields,
} from '@emmaus/contracts/chat';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { Note } from '@/components/Note';
import { FormScreen } from '@/components/screen/FormScreen';
import { DiscardChangesDialog } from '@/core/presentation/components/DiscardChangesDialog';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { useServices } from '@/services/ServicesContext';

import { createDiscussion } from '../../data/room.repository';
import { TALK_INVITATION } from '../talkInvitation';

export function NewDiscussionScreen() {
  return (
    <MemberGate title="New discussion" invitation={TALK_INVITATION}>
      <NewDiscussionForm />
    </MemberGate>
  );
}

function NewDiscussionForm() {
  const { backend } = useServices();
  // One id for every attempt, so that a retry after a lost response creates no second discussion.
  const [roomId] = useState(() => randomUUID());
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: createFormResolver(discussionFieldsSchema),
    defaultValues: { title: '', topic: '' },
  });
  const creation = useMutation({
    mutationFn: (fields: DiscussionFields) => createDiscussion(backend, roomId, fields),
  });

  // In an effect, so that DiscardChangesDialog has stopped guarding the screen.
  useEffect(() => {
    if (creation.isSuccess) router.replace(`/rooms/${roomId}`);
  }, [creation.isSuccess, roomId]);

  return (
    <FormScreen
      title="New discussion"
      footer={
        <Button
          label="Start discussion"
          isBusy={creation.isPending || creation.isSuccess}
          onPress={handleSubmit((fields) => creation.mutate(fields))}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        hint="A few words, like “Sunday homily”."
        limit={DISCUSSION_TITLE_MAX_LENGTH}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('topic')}
      />
      <FormTextField
        control={control}
        name="topic"
        label="Topic"
        hint="What would you like to talk about?"
        limit={DISCUSSION_TOPIC_MAX_LENGTH}
        multiline
      />
      <Note icon={Eye}>
        Every member can read and join this discussion, and see that you started it.
      </Note>
      <DiscardChangesDialog hasChanges={formState.isDirty && !creation.isSuccess} />
    </FormScreen>
  );
}
