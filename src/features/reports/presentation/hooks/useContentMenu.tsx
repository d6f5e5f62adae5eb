import { getTargetKey } from '@emmaus/contracts/reports';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useSheetSubject } from '@/components/useSheetSubject';

import { ContentMenu, type ContentMenuOptions } from '../components/ContentMenu';

/**
 * One menu for all rows of a screen, which renders `menu` once. `openMenu` is stable, and adds
 * Report and Block for another member's content.
 */
export function useContentMenu() {
  const { subject, isOpen, open, close } = useSheetSubject<ContentMenuOptions>();

  const openMenu = useCallback(
    (options: ContentMenuOptions) => {
      Keyboard.dismiss();
      open(options);
    },
    [open],
  );

  const menu = subject && (
    <ContentMenu key={getTargetKey(subject.target)} {...subject} isOpen={isOpen} onClose={close} />
  );
  return { openMenu, menu };
}
