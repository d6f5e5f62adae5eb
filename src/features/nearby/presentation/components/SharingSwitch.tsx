import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { ListRowProps } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';

import type { SharingState } from '../../domain/sharingState';
import { useSharingState } from '../hooks/useSharingState';

function describeState(
  { isEnabled, rowState }: SharingState,
  isOnline: boolean,
): Pick<ListRowProps, 'icon' | 'tone' | 'subtitle'> {
  switch (rowState) {
    case 'present':
      return { icon: ShieldCheck, tone: 'success', subtitle: 'Others see only your rough area' };
    case 'deleting':
      return {
        icon: ShieldAlert,
        tone: 'warning',
        subtitle: isOnline
          ? 'Not yet hidden'
          : 'Not yet hidden. Connect with the app open to finish.',
      };
    case 'absent':
      return {
        icon: EyeOff,
        tone: 'neutral',
        subtitle: isEnabled ? 'Nothing is shared right now' : 'Off on this phone',
      };
  }
}

export function SharingSwitch({ onTurnOn }: { onTurnOn: () => void }) {
  const { state, isLoaded, turnOff } = useSharingState();
  const isOnline = useIsOnline();
  return (
    <SwitchRow
      {...describeState(state, isOnline)}
      title="Share my location"
      value={state.isEnabled}
      isDisabled={!isLoaded}
      onChange={(isOn) => (isOn ? onTurnOn() : void turnOff())}
    />
  );
}
