import { idSchema } from '@emmaus/contracts/document';
import {
  MAX_LEAD_TIME_MS,
  TALK_TOPIC_MAX_LENGTH,
  type TalkDetails,
} from '@emmaus/contracts/liveTalks';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Radio from 'lucide-react-native/icons/radio';
import { Controller, useForm } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/DateTimeField';
import { FormChipField, FormTextField } from '@/components/FormFields';
import { Note } from '@/components/Note';
import { FormScreen } from '@/components/screen/FormScreen';
import { showToast } from '@/components/Toast';
import { DiscardChangesDialog } from '@/core/presentation/components/DiscardChangesDialog';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { useCloseWhenSaved } from '@/core/presentation/hooks/useCloseWhenSaved';
import { useNow } from '@/core/presentation/hooks/useNow';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { useServices } from '@/services/ServicesContext';

import { scheduleLiveTalk } from '../../data/liveTalk.repository';
import { createTalkFormSchema, getDefaultTalkDetails } from '../../domain/talkForm';

const TITLE = 'Schedule live talk';

const INVITATION = {
  icon: Radio,
  title: 'Host a live talk',
  message: 'Choose a topic and a time, so that others can plan to join you.',
};

const DURATION_OPTIONS = [15, 30, 45, 60, 90, 120, 180].map((durationMin) => ({
  value: durationMin,
  label: `${durationMin} min`,
}));

export function ScheduleTalkScreen() {
  const roomId = idSchema.safeParse(useLocalSearchParams().roomId).data;
  if (!roomId) return <Redirect href="/talk" />;
  return (
    <MemberGate title={TITLE} invitation={INVITATION}>
      <TalkForm roomId={roomId} />
    </MemberGate>
  );
}

function TalkForm({ roomId }: { roomId: string }) {
  const { backend, clock } = useServices();
  const now = useNow();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(createTalkFormSchema(clock.getTime)),
    defaultValues: getDefaultTalkDetails(now),
  });

  const scheduling = useMutation({
    mutationFn: ({ liveTalkId, details }: { liveTalkId: string; details: TalkDetails }) =>
      scheduleLiveTalk(backend, { ...details, liveTalkId, roomId }),
    onSuccess: () => showToast('Scheduled, and announced on the wall.'),
  });
  useCloseWhenSaved(scheduling.isSuccess);

  function submitDetails(details: TalkDetails) {
    // A retry keeps its id, because the failed request may have reached the server.
    const lastAttempt = scheduling.variables;
    const isRetry = lastAttempt !== undefined && shallow(lastAttempt.details, details);
    scheduling.mutate(isRetry ? lastAttempt : { liveTalkId: randomUUID(), details });
  }

  return (
    <FormScreen
      title={TITLE}
      footer={
        <Button
          label="Schedule"
          isBusy={scheduling.isPending || scheduling.isSuccess}
          onPress={handleSubmit(submitDetails)}
        />
      }
    >
      <FormTextField
        control={control}
        name="topic"
        label="Topic"
        placeholder="What is it about?"
        limit={TALK_TOPIC_MAX_LENGTH}
      />
      <Controller
        control={control}
        name="startsAt"
        render={({ field: { value, onChange }, fieldState }) => (
          <>
            <DateTimeField
              label="Date"
              mode="date"
              minDate={now}
              maxDate={now + MAX_LEAD_TIME_MS}
              value={value}
              onChange={onChange}
            />
            <DateTimeField
              label="Start time"
              mode="time"
              hint="In your time zone. Others see it in theirs."
              error={fieldState.error?.message}
              value={value}
              onChange={onChange}
            />
          </>
        )}
      />
      <FormChipField
        control={control}
        name="durationMin"
        label="Duration"
        options={DURATION_OPTIONS}
      />
      <Note icon={Megaphone}>
        Every member will see it, with your name, in this discussion and on the wall.
      </Note>
      <DiscardChangesDialog hasChanges={formState.isDirty && !scheduling.isSuccess} />
    </FormScreen>
  );
}
