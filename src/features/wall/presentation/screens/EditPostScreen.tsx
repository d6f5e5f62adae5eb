import {
  canEditPost,
  postContentSchema,
  type Post,
  type PostContent,
} from '@emmaus/contracts/wall';
import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/screen/FormScreen';
import { Screen } from '@/components/screen/Screen';
import { showToast } from '@/components/Toast';
import { DiscardChangesDialog } from '@/core/presentation/components/DiscardChangesDialog';
import { createFormResolver } from '@/core/presentation/createFormResolver';
import { useCloseWhenSaved } from '@/core/presentation/hooks/useCloseWhenSaved';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { updatePost } from '../../data/post.repository';
import { PostFallback } from '../components/PostFallback';
import { PostFields } from '../components/PostFields';
import { useRoutePost } from '../hooks/useRoutePost';
import { WALL_INVITATION } from '../wallOptions';

const TITLE = 'Edit post';

export function EditPostScreen() {
  return (
    <MemberGate title={TITLE} invitation={WALL_INVITATION}>
      <PostLoader />
    </MemberGate>
  );
}

function PostLoader() {
  const { clock } = useServices();
  const member = useMember();
  const query = useRoutePost();
  // The time of opening, so that the end of the edit window does not close a form in use.
  const [openedAt] = useState(clock.getTime);
  const post = query.data;

  if (!post) {
    return (
      <Screen title={TITLE}>
        <PostFallback query={query} />
      </Screen>
    );
  }
  if (!canEditPost(post, member.id, openedAt)) return <Redirect href={`/posts/${post.id}`} />;
  return <PostEditor post={post} />;
}

function PostEditor({ post: { id, addressee, text, isQuestion } }: { post: Post }) {
  const { backend } = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(postContentSchema),
    // The first snapshot can be a cached one from before the last edit.
    values: { addressee, text, isQuestion },
    resetOptions: { keepDirtyValues: true },
  });
  const update = useMutation({
    mutationFn: (content: PostContent) => updatePost(backend, id, content),
    onSuccess: () => showToast('Your post is updated.'),
  });
  useCloseWhenSaved(update.isSuccess);

  return (
    <FormScreen
      title={TITLE}
      subtitle="It will be marked as edited"
      footer={
        <Button
          label="Save changes"
          isBusy={update.isPending || update.isSuccess}
          onPress={handleSubmit((content) => update.mutate(content))}
        />
      }
    >
      <PostFields control={control} />
      <DiscardChangesDialog hasChanges={formState.isDirty && !update.isSuccess} />
    </FormScreen>
  );
}
