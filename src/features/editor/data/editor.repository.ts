import {
  deleteCuratedItemContract,
  reviewGroupProposalContract,
  saveCuratedItemContract,
  type DeleteRequest,
  type ReviewRequest,
  type SaveRequest,
} from '@emmaus/contracts/curated/editing';
import { groupProposalSchema } from '@emmaus/contracts/groupProposal';
import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { createDocumentSource, createQuerySource } from '@/core/data/liveSource';
import { callFunction, runRequest } from '@/core/data/request';
import type { Backend } from '@/services/backend';

const MAX_COUNTED_PROPOSALS = 1000;

export const editorKeys = {
  openProposals: ['editor', 'openProposals'],
  openProposalCount: ['editor', 'openProposalCount'],
  proposal: (proposalId: string) => ['editor', 'proposal', proposalId],
};

function queryOpenProposals({ firestore }: Backend, rowLimit: number) {
  return query(
    collection(firestore, 'groupProposals'),
    where('state', '==', 'proposed'),
    orderBy('createdAt'),
    limit(rowLimit),
  );
}

export function createOpenProposalsSource(backend: Backend, rowLimit: number) {
  return createQuerySource(
    editorKeys.openProposals,
    queryOpenProposals(backend, rowLimit),
    groupProposalSchema,
  );
}

export function createProposalSource({ firestore }: Backend, proposalId: string) {
  return createDocumentSource(
    editorKeys.proposal(proposalId),
    doc(firestore, 'groupProposals', proposalId),
    groupProposalSchema,
  );
}

export async function fetchOpenProposalCount(backend: Backend): Promise<number> {
  const snapshot = await runRequest(() =>
    getCountFromServer(queryOpenProposals(backend, MAX_COUNTED_PROPOSALS)),
  );
  return snapshot.data().count;
}

export async function saveCuratedItem(backend: Backend, request: SaveRequest): Promise<void> {
  await callFunction(backend, saveCuratedItemContract, request);
}

export async function deleteCuratedItem(backend: Backend, request: DeleteRequest): Promise<void> {
  await callFunction(backend, deleteCuratedItemContract, request);
}

export async function reviewGroupProposal(backend: Backend, request: ReviewRequest): Promise<void> {
  await callFunction(backend, reviewGroupProposalContract, request);
}
