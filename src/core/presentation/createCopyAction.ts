import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';

import type { SheetAction } from '@/components/ActionSheet';
import { showToast } from '@/components/Toast';

import { showErrorToast } from './showErrorToast';

export function createCopyAction(text: string): SheetAction {
  return {
    label: 'Copy text',
    icon: Copy,
    onPress: () => void setStringAsync(text).then(() => showToast('Copied'), showErrorToast),
  };
}
