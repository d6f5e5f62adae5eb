import type { Message, OutgoingMessage } from '@emmaus/contracts/chat';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef } from 'react';

import { REQUEST_TIMEOUT_MS } from '@/core/data/request';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';

import { defineStoredPendingMessages } from '../../data/chat.storage';
import { sendMessage } from '../../data/message.repository';
import {
  reducePendingMessages,
  type PendingMessage,
  type PendingMessageAction,
} from '../../domain/pendingMessages';

// Mutations of one scope run in turn. That keeps messages in the order typed, and keeps them from
// contending for the sender's rate limit document.
const SEND_SCOPE = { id: 'sendMessage' };

/** The member's messages in a room, from the press on Send until they are in `storedMessages`. */
export function usePendingMessages(roomId: string, storedMessages: Message[]) {
  const { backend } = useServices();
  const storedValue = useMemo(() => defineStoredPendingMessages(roomId), [roomId]);
  const { value: pendingMessages, updateValue } = useStoredValue(storedValue);
  const deliveredIds = useRef(new Set<string>());

  const dispatch = useCallback(
    (action: PendingMessageAction) =>
      void updateValue((messages) => reducePendingMessages(messages, action)),
    [updateValue],
  );

  useEffect(() => dispatch({ type: 'roomOpened' }), [dispatch]);

  useEffect(() => {
    const ids = pendingMessages
      .map(({ id }) => id)
      .filter((id) => storedMessages.some((message) => message.id === id));
    for (const id of ids) deliveredIds.current.add(id);
    if (ids.length > 0) dispatch({ type: 'removed', ids });
  }, [pendingMessages, storedMessages, dispatch]);

  const { mutate } = useMutation({
    scope: SEND_SCOPE,
    mutationFn: ({ deadline, ...message }: OutgoingMessage & { deadline: number }) =>
      sendMessage(backend, message, deadline),
    onSuccess: (_, { messageId }) => dispatch({ type: 'acknowledged', id: messageId }),
    onError(error, { messageId }) {
      // When only the response was lost, the listener has already shown the message as sent.
      if (deliveredIds.current.has(messageId)) return;
      dispatch({ type: 'failed', id: messageId });
      showErrorToast(error);
    },
  });

  /** Retries when `id` is that of a failed message. The 10 s include the wait for earlier sends. */
  const submitMessage = useCallback(
    ({ id, text }: Pick<PendingMessage, 'id' | 'text'>) => {
      dispatch({ type: 'submitted', id, text });
      mutate({ roomId, messageId: id, text, deadline: Date.now() + REQUEST_TIMEOUT_MS });
    },
    [roomId, dispatch, mutate],
  );

  const discardMessage = useCallback(
    (id: string) => dispatch({ type: 'removed', ids: [id] }),
    [dispatch],
  );

  return { pendingMessages, submitMessage, discardMessage };
}
