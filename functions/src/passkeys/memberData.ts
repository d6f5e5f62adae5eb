import { challenges } from './challenges';
import { queryPasskeys } from './passkeyStore';
import { deleteMatchingDocuments, exportMatchingDocuments } from '../core/memberData';

export async function exportPasskeyData(userId: string) {
  const fieldNames = ['credentialId', 'publicKey', 'aaguid', 'createdAt', 'lastUsedAt'];
  return { passkeys: await exportMatchingDocuments(queryPasskeys(userId), fieldNames) };
}

export async function erasePasskeyData(userId: string): Promise<void> {
  await deleteMatchingDocuments(queryPasskeys(userId));
  await deleteMatchingDocuments(challenges.where('userId', '==', userId));
}
