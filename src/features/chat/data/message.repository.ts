import {
  deleteMessageContract,
  messageSchema,
  sendMessageContract,
  type OutgoingMessage,
} from '@emmaus/contracts/chat';
import { collection, limit, orderBy, query } from 'firebase/firestore';

import { createQuerySource } from '@/core/data/liveSource';
import { callFunction } from '@/core/data/request';
import { AppError } from '@/core/domain/AppError';
import type { Backend } from '@/services/backend';

export const MESSAGE_PAGE_SIZE = 30;

/** Newest first. */
export function createMessagesSource({ firestore }: Backend, roomId: string, rowLimit: number) {
  return createQuerySource(
    ['messages', roomId],
    query(
      collection(firestore, 'rooms', roomId, 'messages'),
      orderBy('sentAt', 'desc'),
      limit(rowLimit),
    ),
    messageSchema,
  );
}

/** Rejects with `timeout` at `deadline` (epoch milliseconds), and starts no request after it. */
export async function sendMessage(
  backend: Backend,
  message: OutgoingMessage,
  deadline: number,
): Promise<void> {
  const timeoutMs = deadline - Date.now();
  if (timeoutMs <= 0) throw new AppError('timeout');
  await callFunction(backend, sendMessageContract, message, timeoutMs);
}

export async function deleteMessage(
  backend: Backend,
  roomId: string,
  messageId: string,
): Promise<void> {
  await callFunction(backend, deleteMessageContract, { roomId, messageId });
}
