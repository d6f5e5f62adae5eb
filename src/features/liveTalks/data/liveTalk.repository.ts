import { parseDocument } from '@emmaus/contracts/document';
import {
  ACTIVE_TALK_STATES,
  cancelLiveTalkContract,
  liveTalkSchema,
  scheduleLiveTalkContract,
  type LiveTalk,
  type TalkDetails,
} from '@emmaus/contracts/liveTalks';
import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { createDocumentSource, createQuerySource } from '@/core/data/liveSource';
import { callFunction, runRequest } from '@/core/data/request';
import type { Backend } from '@/services/backend';

export const liveTalkKeys = {
  active: (roomId: string | null) => ['liveTalks', 'active', roomId],
  reminded: ['liveTalks', 'reminded'],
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

/** `liveTalkIds` must hold 1 to 30 ids. A deleted talk is absent from the result. */
export async function fetchTalks(
  { firestore }: Backend,
  liveTalkIds: string[],
): Promise<LiveTalk[]> {
  const talksQuery = query(
    collection(firestore, 'liveTalks'),
    where(documentId(), 'in', liveTalkIds),
  );
  const { docs } = await runRequest(() => getDocsFromServer(talksQuery));
  return docs.map((talk) => parseDocument(liveTalkSchema, talk));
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
