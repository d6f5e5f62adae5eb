import type { Church } from '@emmaus/contracts/curated/collections';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/Toast';

import { buildDirectionsUrl } from '../domain/church';

export function openChurch({ id }: { id: string }): void {
  router.push(`/churches/${id}`);
}

export function openDirections(church: Church): void {
  Linking.openURL(buildDirectionsUrl(church, Platform.OS)).catch(() =>
    showToast('This phone has no maps app to open.', 'error'),
  );
}
