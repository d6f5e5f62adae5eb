import type { Position } from '@emmaus/contracts/geo';
import { roundPosition } from '@emmaus/contracts/nearby';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { showToast } from '@/components/Toast';
import { AppMap } from '@/features/map/presentation/components/AppMap';
import { isRestrictedPosition } from '@/features/nearby/data/restrictedPosition';
import { useDevicePosition } from '@/features/nearby/presentation/hooks/useDevicePosition';
import { useServices } from '@/services/ServicesContext';

interface PinFieldProps {
  /** The map starts on this country. */
  countryCode: string | undefined;
  value: Position | undefined;
  onChange: (position: Position) => void;
  error?: string;
}

export function PinField({ countryCode, value, onChange, error }: PinFieldProps) {
  const { database } = useServices();
  const { requestPosition } = useDevicePosition();
  const [ownArea, setOwnArea] = useState<Position>();
  const pins = useMemo(
    () => (value ? [{ id: 'group', label: 'The group’s pin', position: value }] : []),
    [value],
  );

  const locating = useMutation({
    async mutationFn() {
      const position = await requestPosition();
      if (!position) return;
      if (await isRestrictedPosition(database, position)) {
        return showToast('For your safety, your position stays on your phone here.', 'error');
      }
      // The listing is public, and a proposer is often at home.
      const area = roundPosition(position);
      setOwnArea(area);
      onChange(area);
    },
  });

  const countryFocus = countryCode ? { regionCode: countryCode } : undefined;
  return (
    <Field
      label="Where it meets"
      hint={
        value
          ? 'Pin placed. Tap the map to move it.'
          : 'Zoom in and tap to place a pin. Never pin a home.'
      }
      error={error}
    >
      <AppMap
        label="Map for the group’s pin"
        focus={ownArea ? { positions: [ownArea] } : countryFocus}
        pins={pins}
        onPress={onChange}
      />
      <Button
        label="Pin my rough area"
        icon={LocateFixed}
        variant="secondary"
        isCompact
        isBusy={locating.isPending}
        onPress={locating.mutate}
      />
    </Field>
  );
}
