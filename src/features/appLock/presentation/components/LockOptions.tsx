import { MINUTE_MS } from '@emmaus/contracts/time';
import Eraser from 'lucide-react-native/icons/eraser';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SelectField } from '@/components/SelectField';
import { SwitchRow } from '@/components/SwitchRow';

import { useLockSettings } from '../hooks/useLockSettings';

const TIMEOUT_OPTIONS = [
  { value: 0, label: 'Right away' },
  { value: MINUTE_MS, label: 'After 1 minute' },
  { value: 5 * MINUTE_MS, label: 'After 5 minutes' },
];

interface LockOptionsProps {
  onToggle: (isEnabled: boolean) => void;
  onChangePin: () => void;
}

export function LockOptions({ onToggle, onChangePin }: LockOptionsProps) {
  const { lockTimeoutMs, setLockTimeout } = useLockSettings();
  const isEnabled = lockTimeoutMs !== null;
  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Lock with a PIN"
          subtitle="Nothing shows until you enter it"
          icon={LockKeyhole}
          tone="success"
          value={isEnabled}
          onChange={onToggle}
        />
        {isEnabled && <ListRow title="Change PIN" icon={KeyRound} onPress={onChangePin} />}
      </ListGroup>
      {isEnabled && (
        <SelectField
          label="Lock when I leave the app"
          options={TIMEOUT_OPTIONS}
          value={lockTimeoutMs}
          onChange={setLockTimeout}
        />
      )}
      <ListGroup title="Good to know">
        <ListRow
          title="Hidden in the app switcher"
          subtitle="With or without a PIN, it shows a plain cover. On Android, this blocks screenshots too."
          icon={EyeOff}
          tone="neutral"
        />
        <ListRow
          title="No face or fingerprint"
          subtitle="Someone could force those, or use them while you sleep."
          icon={ScanFace}
          tone="neutral"
        />
        <ListRow
          title="If you forget your PIN"
          subtitle="Starting over signs you out and erases your favorites, bookmarks and drafts. Anyone can do it and browse as a visitor. If they can also use your email or passkey, they can sign in as you."
          icon={Eraser}
          tone="neutral"
        />
        <ListRow
          title="Close web pages first"
          subtitle="The lock can’t always cover a page that you leave open."
          icon={Globe}
          tone="neutral"
        />
      </ListGroup>
    </>
  );
}
