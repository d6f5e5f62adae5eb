import { joinIds } from '@emmaus/contracts/document';

import { firestore } from '../core/admin';

export const blocks = firestore.collection('blocks');

export function getBlockRef(blockerId: string, blockedId: string) {
  return blocks.doc(joinIds(blockerId, blockedId));
}
