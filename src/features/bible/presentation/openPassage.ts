import { router } from 'expo-router';

import { encodePassage, type Passage } from '../domain/passage';

export function openPassage(passage: Passage): void {
  router.push({ pathname: '/bible', params: { passage: encodePassage(passage) } });
}
