import { admin, FieldValue } from './admin';

export const GROUP_FIELDS = {
  name: 'Example supper group',
  description: 'A monthly meal.',
  city: 'Omaha',
  countryCode: 'US',
  lat: 41.26,
  lng: -95.93,
  timeZone: 'America/Chicago',
  schedule: null,
  nextMeetingAt: null,
  website: null,
  sourceYear: null,
};

export const PRAYER_FIELDS = {
  section: 'prayer',
  title: 'Example prayer',
  body: 'Example text.',
  source: 'Test data',
  context: null,
  url: null,
  linkType: null,
  audioUrl: null,
  region: null,
  sortOrder: 0,
};

/** Writes a curated document as an editor's save would. */
export function storeCuratedDocument(documentPath: string, fields: object) {
  return admin.firestore
    .doc(documentPath)
    .set({ revision: 1, isDeleted: false, ...fields, updatedAt: FieldValue.serverTimestamp() });
}

export function storeProposal(proposalId: string, proposerId: string) {
  return admin.firestore.doc(`groupProposals/${proposalId}`).set({
    ...GROUP_FIELDS,
    proposerId,
    state: 'proposed',
    rejectionReason: null,
    createdAt: FieldValue.serverTimestamp(),
  });
}
