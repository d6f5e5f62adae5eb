import { REPLY_MAX_LENGTH } from '@emmaus/contracts/wall';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { Composer } from '@/components/Composer';
import { useDraft } from '@/core/presentation/hooks/useDraft';
import { useServices } from '@/services/ServicesContext';

import { createReply } from '../../data/reply.repository';
import { defineStoredReplyDraft } from '../../data/wall.storage';
import { getUnsentText } from '../../domain/drafts';

interface ReplyComposerProps {
  postId: string;
  onSent: (replyId: string) => void;
}

/** Holds the draft itself, so that a keystroke re-renders nothing in the thread. */
export function ReplyComposer({ postId, onSent }: ReplyComposerProps) {
  const { backend } = useServices();
  const { draft, setDraft } = useDraft(useMemo(() => defineStoredReplyDraft(postId), [postId]));

  const creation = useMutation({
    mutationFn: (reply: { id: string; text: string }) => createReply(backend, { ...reply, postId }),
    onSuccess(_result, reply) {
      setDraft({ clientId: null, text: getUnsentText(draft.text, reply.text) });
      onSent(reply.id);
    },
  });

  function sendReply() {
    const clientId = draft.clientId ?? randomUUID();
    setDraft({ ...draft, clientId });
    creation.mutate({ id: clientId, text: draft.text });
  }

  return (
    <Composer
      label="Write a reply"
      value={draft.text}
      limit={REPLY_MAX_LENGTH}
      isBusy={creation.isPending}
      onChangeText={(text) => setDraft({ clientId: null, text })}
      onSend={sendReply}
    />
  );
}
