import type { Position } from '@emmaus/contracts/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import { TextField } from '@/components/TextField';
import { AppMap } from '@/features/map/presentation/components/AppMap';

import { parseCoordinates } from '../../domain/coordinates';
import type { FormValues } from '../contentTypes/contentType.types';

const EXAMPLE = '40.7383, -73.9951';

function formatCoordinates({ lat, lng }: Record<keyof Position, unknown>): string {
  return typeof lat === 'number' ? `${lat}, ${lng}` : '';
}

export function CoordinatesField({ control }: { control: Control<FormValues> }) {
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  const [text, setText] = useState(() =>
    formatCoordinates({ lat: lat.field.value, lng: lng.field.value }),
  );
  const pins = useMemo(() => {
    const position = parseCoordinates(text);
    return (
      position && [{ id: 'preview', position, label: `Pin at ${formatCoordinates(position)}` }]
    );
  }, [text]);

  function changeText(nextText: string) {
    const position = parseCoordinates(nextText);
    setText(nextText);
    lat.field.onChange(position?.lat ?? null);
    lng.field.onChange(position?.lng ?? null);
  }

  return (
    <>
      <TextField
        label="Coordinates"
        icon={MapPin}
        hint="Type them, or paste them from a maps app."
        error={lat.fieldState.error && `Enter latitude and longitude, like ${EXAMPLE}.`}
        placeholder={EXAMPLE}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        value={text}
        onChangeText={changeText}
      />
      {pins && <AppMap label="Preview of the position" height={190} pins={pins} isStatic />}
    </>
  );
}
