import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { admin, createMember, listDocuments, readDocument } from '../support/admin';
import { storeCuratedDocument } from '../support/curatedFixtures';

function runScript(name: string, ...args: string[]) {
  return promisify(execFile)('npm', ['run', '--silent', name, '--', ...args], { env: process.env });
}

describe('role:set', () => {
  it('makes a member an editor, however the address is capitalized', async () => {
    const member = await createMember({ email: 'ruth@example.org' });

    await runScript('role:set', 'Ruth@Example.org', 'editor');

    expect(await readDocument(`users/${member.id}`)).toMatchObject({ role: 'editor' });
  });

  it('refuses an account that has not verified the address', async () => {
    const member = await createMember();
    await admin.auth.updateUser(member.id, { email: 'ruth@example.org', emailVerified: false });

    await expect(runScript('role:set', 'ruth@example.org', 'editor')).rejects.toThrow(
      'has no profile',
    );
  });

  it('names an address that has no profile', async () => {
    await expect(runScript('role:set', 'nobody@example.org', 'editor')).rejects.toThrow(
      'nobody@example.org has no profile in demo-emmaus.',
    );
  });
});

describe('content:load', () => {
  const churchPath = 'churches/st-francis-xavier-new-york';

  it('loads the launch content', async () => {
    await runScript('content:load');

    expect(await listDocuments('churches')).toHaveLength(139);
  });

  it.each([
    ['an editor’s change', { name: 'Edited name' }],
    ['a deletion', { isDeleted: true }],
  ])('keeps %s', async (_description, fields) => {
    await storeCuratedDocument(churchPath, fields);
    const expectedDocument = await readDocument(churchPath);

    await runScript('content:load');

    expect(await readDocument(churchPath)).toEqual(expectedDocument);
  });
});
