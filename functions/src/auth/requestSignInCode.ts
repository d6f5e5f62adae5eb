import { randomInt } from 'node:crypto';

import {
  requestSignInCodeContract,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@emmaus/contracts/signIn';
import { MINUTE_MS } from '@emmaus/contracts/time';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { computeMailboxHash } from './mailbox';
import { computeCodeHash, getSignInCodeRef } from './signInCodes';
import { firestore } from '../core/admin';
import { allowAnyone } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { computeKeyedHash, hashKey } from '../core/keyedHash';
import { sendMail, smtpUrl } from '../core/mail';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Other people may read the inbox, so the text names neither the app nor its audience. */
async function sendCode(email: string, code: string): Promise<void> {
  try {
    await sendMail({
      to: email,
      subject: 'Your sign-in code',
      text: [
        `Your sign-in code is ${code}`,
        `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this message.',
      ].join('\n\n'),
    });
  } catch (error) {
    // An SMTP error message can quote the recipient, so only its code is logged.
    logger.error('sendMail failed', { code: (error as NodeJS.ErrnoException).code });
    throw new RefusalError('email-not-sent', 'the SMTP server did not accept the message');
  }
}

/** Never looks the address up, so known and unknown addresses get the same answer. */
export const requestSignInCode = defineCallable({
  contract: requestSignInCodeContract,
  authorize: allowAnyone,
  options: { secrets: [hashKey, smtpUrl] },
  async handle({ email }, { ipAddress }) {
    const code = generateCode();
    await firestore.runTransaction(async (transaction) => {
      const addressQuota = await requireQuota(
        transaction,
        'signInEmailsPerAddress',
        computeMailboxHash(email),
      );
      const ipQuota = await requireQuota(
        transaction,
        'signInEmailsPerIp',
        computeKeyedHash('ip', ipAddress),
      );
      addressQuota.recordUse();
      ipQuota.recordUse();
      transaction.set(getSignInCodeRef(email), {
        codeHash: computeCodeHash(email, code),
        wrongAttemptCount: 0,
        expiresAt: Timestamp.fromMillis(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
      });
    });
    await sendCode(email, code);
  },
});
