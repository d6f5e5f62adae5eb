import { Card } from '@/components/Card';

import { LocationSharingRow } from './LocationSharingRow';
import { useSharingState } from '../hooks/useSharingState';

/** The switch, for as long as sharing is on or its row may remain on the server. */
export function SharingCard() {
  const { isEnabled, rowState } = useSharingState().state;
  if (!isEnabled && rowState === 'absent') return null;
  return (
    <Card isFlush>
      <LocationSharingRow />
    </Card>
  );
}
