import { postContentSchema, type PostContent } from '@emmaus/contracts/wall';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { playLightHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { Note } from '@/components/Note';
import { FormScreen } from '@/components/screen/FormScreen';
import { navigateBack } from '@/components/screen/navigateBack';
import { showToast } from '@/components/Toast';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { useServices } from '@/services/ServicesContext';

import { PostFields } from './PostFields';
import { createPost } from '../../data/post.repository';
import { storedPostDraft } from '../../data/wall.storage';
import { EMPTY_POST_DRAFT, reviseDraft } from '../../domain/drafts';

export const NEW_POST_TITLE = 'New post';

/** Stores every change as the draft. It reads `initialContent` only when it mounts. */
export function PostComposer({ initialContent }: { initialContent: PostContent }) {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const { value: storedDraft, updateValue: updateDraft } = useStoredValue(storedPostDraft);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { control, handleSubmit, getValues, subscribe, reset } = useForm({
    resolver: createFormResolver(postContentSchema),
    defaultValues: initialContent,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: { addressee, text, isQuestion } }) {
          void updateDraft((draft) => reviseDraft(draft, { addressee, text, isQuestion }));
        },
      }),
    [subscribe, updateDraft],
  );

  const creation = useMutation({
    async mutationFn(content: PostContent) {
      const postId = reviseDraft(storedDraft, content).clientId ?? randomUUID();
      await updateDraft(() => ({ clientId: postId, content }));
      await createPost(backend, postId, content);
      await updateDraft((draft) => (draft.clientId === postId ? EMPTY_POST_DRAFT : draft));
    },
    onSuccess() {
      playLightHaptic();
      showToast('Your post is on the wall.');
    },
  });

  const hasStoredText = storedDraft.content.text !== '';
  return (
    <FormScreen
      title={NEW_POST_TITLE}
      subtitle={hasStoredText ? 'Draft saved on this phone' : undefined}
      actions={
        hasStoredText && (
          <IconButton icon={Trash} label="Discard draft" onPress={() => setIsDiscarding(true)} />
        )
      }
      footer={
        <>
          {/* In the footer, so that the keyboard cannot cover it. */}
          <Note icon={Eye}>Every member can read this, with your name.</Note>
          <Button
            label="Post"
            isBusy={creation.isPending || creation.isSuccess}
            // The values as typed, because trimmed ones would not match the stored draft.
            onPress={handleSubmit(() => creation.mutate(getValues(), { onSuccess: navigateBack }))}
          />
        </>
      }
    >
      {!isOnline && (
        <OfflineNotice message="Keep writing. You can post your draft when you reconnect." />
      )}
      <PostFields control={control} />
      <ConfirmDialog
        title="Discard this draft?"
        message="What you wrote will be erased from this phone."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        onConfirm={() => {
          reset(EMPTY_POST_DRAFT.content);
          setIsDiscarding(false);
        }}
      />
    </FormScreen>
  );
}
