import { REMOVAL_TIMEOUT_SECONDS, suspendMemberContract } from '@emmaus/contracts/moderation';
import { getTargetKey } from '@emmaus/contracts/reports';

import { setMemberStatus } from './memberStatus';
import { closeReports, removeBioAndPhoto, removeTarget } from './resolution';
import { removeChatContentByAuthor } from '../chat/removal';
import { requireEditor } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { hashKey } from '../core/keyedHash';
import { RefusalError } from '../core/RefusalError';
import { cancelTalksByHost } from '../liveTalks/cancellation';
import { locationShares } from '../nearby/locationShares';
import { parseReport, queryOpenReportsByAuthor } from '../reports/reports';
import { removeWallContentByAuthor } from '../wall/removal';

async function removeReportedContent(authorId: string): Promise<void> {
  const { docs } = await queryOpenReportsByAuthor(authorId).get();
  const targets = new Map(docs.map(parseReport).map((report) => [getTargetKey(report), report]));
  for (const target of targets.values()) await removeTarget(target);
}

async function removeAllContent(authorId: string): Promise<void> {
  await removeWallContentByAuthor(authorId);
  await removeChatContentByAuthor(authorId);
  await removeBioAndPhoto(authorId);
}

/** Every step is idempotent, so a second call finishes an interrupted one or widens its scope. */
export const suspendMember = defineCallable({
  contract: suspendMemberContract,
  authorize: requireEditor,
  options: { secrets: [hashKey], timeoutSeconds: REMOVAL_TIMEOUT_SECONDS },
  async handle({ userId, removalScope }, editor) {
    if (userId === editor.id) {
      throw new RefusalError('cannot-target-self', 'userId must differ from the id of the caller');
    }
    await setMemberStatus(userId, 'suspended');
    await locationShares.doc(userId).delete();
    await cancelTalksByHost(userId);

    if (removalScope === 'reported') await removeReportedContent(userId);
    if (removalScope === 'all') await removeAllContent(userId);
    await closeReports(queryOpenReportsByAuthor(userId), 'actioned');
  },
});
