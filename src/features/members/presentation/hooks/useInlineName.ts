import { useState } from 'react';

import { useProfile } from './useProfile';
import { formatInlineName } from '../../domain/memberNames';

/** Keeps the last known name, so that a dialog's title does not change when its block takes effect. */
export function useInlineName(userId: string | null): string {
  const { data: profile } = useProfile(userId);
  const [knownProfile, setKnownProfile] = useState(profile);
  if (profile && profile !== knownProfile) setKnownProfile(profile);
  return formatInlineName(knownProfile?.id === userId ? knownProfile.displayName : null);
}
