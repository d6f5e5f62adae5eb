import { getTargetKey } from '@emmaus/contracts/reports';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { ContentMenu, type ContentMenuOptions } from '../components/ContentMenu';

/**
 * One menu for all rows of a screen, which renders `menu` once. `openMenu` is stable, and adds
 * Report and Block for another member's content.
 */
export function useContentMenu() {
  // The options outlive `isOpen`, so that the sheet keeps its rows while it slides out.
  const [options, setOptions] = useState<ContentMenuOptions | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const openMenu = useCallback((nextOptions: ContentMenuOptions) => {
    Keyboard.dismiss();
    setOptions(nextOptions);
    setIsOpen(true);
  }, []);

  const menu = options && (
    <ContentMenu
      key={getTargetKey(options.target)}
      {...options}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    />
  );
  return { openMenu, menu };
}
