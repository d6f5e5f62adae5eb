import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { CallableContract } from '@emmaus/contracts/callable';
import { refusalSchema } from '@emmaus/contracts/errors';
import fc from 'fast-check';

import { createRequestArbitrary } from './requestArbitrary';
import { DEMO_MEMBERS } from '../../dev/demo/members';
import { seedChat } from '../../dev/demo/seedChat';
import { seedWall } from '../../dev/demo/seedWall';
import * as callables from '../../functions/src/callables';
import { admin, createMember } from '../support/admin';
import { runCallable } from '../support/runCallable';

const REQUEST_COUNT = Number(process.env.EMMAUS_FUZZ_REQUEST_COUNT ?? 20);
const SEED = 20270108;
const KNOWN_TEXTS = [
  'demo-gospel',
  'demo-post-mateo',
  'demo-mateo',
  'demo-ana',
  'unknown-id',
  'ana@example.org',
  '123456',
];

// A refused attempt counts against a limit, or uses up a challenge, on purpose.
const ATTEMPT_COLLECTIONS = ['rateLimits', 'signInCodes', 'passkeyChallenges'];

function loadContracts(): CallableContract[] {
  const directory = path.resolve(__dirname, '../../contracts/src');
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.includes('__tests__'))
    .flatMap((fileName) =>
      Object.entries<CallableContract>(require(path.join(directory, fileName))),
    )
    .filter(([exportName, value]) => exportName === `${value.name}Contract`)
    .map(([, contract]) => contract);
}

/** The path and update time of every document. */
async function listDocumentVersions(): Promise<string[]> {
  const rootCollections = (await admin.firestore.listCollections()).filter(
    ({ id }) => !ATTEMPT_COLLECTIONS.includes(id),
  );
  const queries = [
    ...rootCollections,
    admin.firestore.collectionGroup('messages'),
    admin.firestore.collectionGroup('replies'),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.select().get()));
  return snapshots.flatMap(({ docs }) =>
    docs.map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`),
  );
}

const contracts = loadContracts();

it('has one callable for each contract', () => {
  expect(Object.keys(callables).sort()).toEqual(contracts.map(({ name }) => name).sort());
});

it.each(contracts)(
  '$name answers bad input with a coded refusal and no write',
  async ({ name, request }) => {
    const { ana, ...otherMembers } = DEMO_MEMBERS;
    await Promise.all(
      [{ ...ana, role: 'editor' as const }, ...Object.values(otherMembers)].map(createMember),
    );
    await seedChat(admin);
    await seedWall(admin);

    let versions = await listDocumentVersions();
    for (const data of fc.sample(createRequestArbitrary(request, KNOWN_TEXTS), {
      seed: SEED,
      numRuns: REQUEST_COUNT,
    })) {
      const isWellFormed = request.safeParse(data).success;
      const error = await runCallable<unknown>(
        callables[name as keyof typeof callables],
        ana.id,
        data,
      ).then(
        () => null,
        (reason) => reason,
      );

      if (!isWellFormed) {
        expect(error).toMatchObject({ details: { code: 'invalid-input' } });
      } else if (error === null) {
        versions = await listDocumentVersions();
      } else {
        if (!refusalSchema.safeParse(error.details).success) throw error;
        expect(await listDocumentVersions()).toEqual(versions);
      }
    }
    expect(await listDocumentVersions()).toEqual(versions);
  },
);
