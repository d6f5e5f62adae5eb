import { firestore } from '../core/admin';

export const meetupGroups = firestore.collection('meetupGroups');
export const groupMemberships = firestore.collection('groupMemberships');
export const groupProposals = firestore.collection('groupProposals');
