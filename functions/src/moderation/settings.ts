import { firestore } from '../core/admin';

export const moderationSettingsRef = firestore.doc('moderationSettings/current');
