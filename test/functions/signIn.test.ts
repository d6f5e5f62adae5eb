import { requestSignInCodeContract, verifySignInCodeContract } from '@emmaus/contracts/signIn';
import { DAY_MS, MINUTE_MS } from '@emmaus/contracts/time';
import { signInWithCustomToken } from 'firebase/auth';

import { requestSignInCode, verifySignInCode } from '../../functions/src/auth';
import { getSuspendedEmailRef } from '../../functions/src/auth/mailbox';
import { getSignInCodeRef } from '../../functions/src/auth/signInCodes';
import { admin, createMember, listDocuments, Timestamp } from '../support/admin';
import { createVisitorClient } from '../support/client';
import { listEmails, takeSignInCode } from '../support/inbox';
import { runCallable } from '../support/runCallable';

const EMAIL = 'maria@example.org';

function callRequest(email: string) {
  return createVisitorClient().call(requestSignInCodeContract, { email });
}

function callVerify(email: string, code: string) {
  return createVisitorClient().call(verifySignInCodeContract, { email, code });
}

async function receiveCode(email = EMAIL) {
  await callRequest(email);
  return takeSignInCode(email.trim().toLowerCase());
}

async function submitWrongCodes(email: string, correctCode: string, attemptCount: number) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(callVerify(email, wrongCode)).rejects.toMatchObject({ code: 'code-incorrect' });
  }
}

describe('requestSignInCode', () => {
  it('gives known and unknown addresses the same answer', async () => {
    await createMember({ email: EMAIL });

    expect([await callRequest(EMAIL), await callRequest('unknown@example.org')]).toEqual([
      null,
      null,
    ]);
  });

  it('sends an e-mail that names neither the app nor its audience', async () => {
    await callRequest(EMAIL);

    const [email] = await listEmails(EMAIL);
    expect(email?.subject).toBe('Your sign-in code');
    expect(email?.text).not.toMatch(/emmaus|lgbt|gay|catholic|christian|church/i);
  });

  it('stores neither the code nor the address', async () => {
    await receiveCode();

    expect(await listDocuments('signInCodes')).toEqual([
      {
        id: expect.stringMatching(/^[0-9a-f]{64}$/),
        codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
        wrongAttemptCount: 0,
        expiresAt: expect.anything(),
      },
    ]);
  });

  it('gives the code a lifetime of 10 minutes', async () => {
    await receiveCode();

    const [storedCode] = await listDocuments('signInCodes');
    expect(Math.round((storedCode?.expiresAt.toMillis() - Date.now()) / MINUTE_MS)).toBe(10);
  });

  it('refuses a sixth e-mail to one inbox within an hour, whatever its +tag', async () => {
    for (let index = 0; index < 5; index += 1) await callRequest(`maria+${index}@example.org`);

    await expect(callRequest(EMAIL)).rejects.toMatchObject({
      code: 'rate-limited',
      retryAt: expect.any(Number),
    });
  });

  it('refuses a 61st e-mail from one IP address, whatever the client prepends to the header', async () => {
    const requestFromAddress = (index: number) =>
      runCallable(
        requestSignInCode,
        null,
        { email: `person${index}@example.org` },
        { 'x-forwarded-for': `10.0.0.${index}, 203.0.113.7` },
      );
    for (let index = 0; index < 60; index += 1) await requestFromAddress(index);

    await expect(requestFromAddress(60)).rejects.toMatchObject({
      details: { code: 'rate-limited' },
    });
  });
});

describe('verifySignInCode', () => {
  it('signs in to the same account when the address differs in case and spacing', async () => {
    const member = await createMember({ email: EMAIL });

    const { customToken } = await callVerify(
      'Maria@Example.org ',
      await receiveCode('Maria@Example.org '),
    );

    const { user } = await signInWithCustomToken(createVisitorClient().auth, customToken);
    expect(user.uid).toBe(member.id);
  });

  it('does not sign in to an account that holds the address unverified', async () => {
    const otherMember = await createMember();
    await admin.auth.updateUser(otherMember.id, { email: EMAIL, emailVerified: false });

    const { customToken } = await callVerify(EMAIL, await receiveCode());

    const { user } = await signInWithCustomToken(createVisitorClient().auth, customToken);
    expect(user).toMatchObject({ email: EMAIL, uid: expect.not.stringMatching(otherMember.id) });
  });

  it('refuses the correct code after five wrong ones under two spellings of the address', async () => {
    const code = await receiveCode();
    await submitWrongCodes(EMAIL, code, 3);
    await submitWrongCodes('Maria@Example.org ', code, 2);

    await expect(callVerify(EMAIL, code)).rejects.toMatchObject({ code: 'code-expired' });
  });

  it('refuses every code after 15 wrong ones in a day', async () => {
    for (let round = 0; round < 3; round += 1)
      await submitWrongCodes(EMAIL, await receiveCode(), 5);

    await expect(callVerify(EMAIL, await receiveCode())).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });

  it('issues one token when a code is submitted four times in parallel', async () => {
    const code = await receiveCode();

    const results = await Promise.allSettled(
      Array.from({ length: 4 }, () => runCallable(verifySignInCode, null, { email: EMAIL, code })),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('refuses an expired code', async () => {
    const code = await receiveCode();
    await getSignInCodeRef(EMAIL).update({ expiresAt: Timestamp.fromMillis(Date.now() - 1) });

    await expect(callVerify(EMAIL, code)).rejects.toMatchObject({ code: 'code-expired' });
  });

  it('refuses a code that was sent to another address', async () => {
    const code = await receiveCode('other@example.org');

    await expect(callVerify(EMAIL, code)).rejects.toMatchObject({ code: 'code-expired' });
  });

  it('reveals a suspension only after the code is verified', async () => {
    await getSuspendedEmailRef('sam@example.org').set({
      expiresAt: Timestamp.fromMillis(Date.now() + DAY_MS),
    });
    const code = await receiveCode('Sam+2@example.org');
    await submitWrongCodes('Sam+2@example.org', code, 1);

    await expect(callVerify('Sam+2@example.org', code)).rejects.toMatchObject({
      code: 'suspended',
    });
  });
});
