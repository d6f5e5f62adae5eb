import {
  ACTIVE_TALK_STATES,
  cancelLiveTalkContract,
  liveTalkSchema,
  scheduleLiveTalkContract,
  type TalkDetails,
} from '@emmaus/contracts/liveTalks';
import { collection, doc, documentId, limit, orderBy, query, where } from 'firebase/firestore';

import { createDocumentSource, createQuerySource } from '@/core/data/liveSource';
import { callFunction } from '@/core/data/request';
import type { Backend } from '@/services/backend';

const liveTalkKeys = {
  active: (roomId: string | null) => ['liveTalks', 'active', roomId],
  byIds: (liveTalkIds: string[]) => ['liveTalks', 'byIds', liveTalkIds],
  detail: (liveTalkId: string) => ['liveTalks', 'detail', liveTalkId],
};

/** Soonest first. A `roomId` of `null` selects every room. */
export function createActiveTalksSource(
  { firestore }: Backend,
  roomId: string | null,
  rowLimit: number,
) {
  return createQuerySource(
    liveTalkKeys.active(roomId),
    query(
      collection(firestore, 'liveTalks'),
      ...(roomId === null ? [] : [where('roomId', '==', roomId)]),
      where('state', 'in', ACTIVE_TALK_STATES),
      orderBy('startsAt'),
      limit(rowLimit),
    ),
    liveTalkSchema,
  );
}

/** `liveTalkIds` must hold 1 to 30 ids. */
export function createTalksByIdSource({ firestore }: Backend, liveTalkIds: string[]) {
  return createQuerySource(
    liveTalkKeys.byIds(liveTalkIds),
    query(collection(firestore, 'liveTalks'), where(documentId(), 'in', liveTalkIds)),
    liveTalkSchema,
  );
}

export function createTalkSource({ firestore }: Backend, liveTalkId: string) {
  return createDocumentSource(
    liveTalkKeys.detail(liveTalkId),
    doc(firestore, 'liveTalks', liveTalkId),
    liveTalkSchema,
  );
}

export async function scheduleLiveTalk(
  backend: Backend,
  talk: TalkDetails & { liveTalkId: string; roomId: string },
): Promise<void> {
  await callFunction(backend, scheduleLiveTalkContract, talk);
}

export async function cancelLiveTalk(backend: Backend, liveTalkId: string): Promise<void> {
  await callFunction(backend, cancelLiveTalkContract, { liveTalkId });
}
