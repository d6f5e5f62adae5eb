import type { Church } from '@emmaus/contracts/curated/collections';
import ChurchIcon from 'lucide-react-native/icons/church';
import { useMemo } from 'react';

import { ActionSheet } from '@/components/ActionSheet';
import { useSheetSubject } from '@/components/useSheetSubject';
import { formatCount } from '@/core/domain/displayText';
import type { MapFocus, MapPin } from '@/features/map/domain/map.types';
import { AppMap } from '@/features/map/presentation/components/AppMap';
import { PinIcon } from '@/features/map/presentation/components/PinIcon';

import { openChurch } from '../churchLinks';

export function createChurchPin({ id, name, lat, lng }: Church): MapPin {
  return { id, label: name, position: { lat, lng } };
}

export const renderChurchPin = () => <PinIcon icon={ChurchIcon} tone="secondary" />;

/** A pin opens its church. Memoize `churches`. */
export function ChurchMap({ churches, focus }: { churches: Church[]; focus?: MapFocus }) {
  const pins = useMemo(() => churches.map(createChurchPin), [churches]);
  const cluster = useSheetSubject<MapPin[]>();
  const clusterPins = cluster.subject ?? [];
  return (
    <>
      <AppMap
        label="Map of churches"
        pins={pins}
        focus={focus}
        renderPin={renderChurchPin}
        onPinPress={openChurch}
        onClusterPress={cluster.open}
      />
      <ActionSheet
        title={`${formatCount(clusterPins.length, 'church', 'churches')} here`}
        actions={clusterPins.map((pin) => ({
          label: pin.label,
          icon: ChurchIcon,
          onPress: () => openChurch(pin),
        }))}
        isOpen={cluster.isOpen}
        onClose={cluster.close}
      />
    </>
  );
}
