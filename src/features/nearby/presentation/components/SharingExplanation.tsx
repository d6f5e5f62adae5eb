import DoorOpen from 'lucide-react-native/icons/door-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Radar from 'lucide-react-native/icons/radar';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

/** What a member must know before the system asks for permission. */
export function SharingExplanation() {
  return (
    <ListGroup>
      <ListRow
        icon={Radar}
        tone="secondary"
        title="Only your rough area"
        subtitle="Members nearby see your profile and your area to about 1 km, never your exact position."
      />
      <ListRow
        icon={DoorOpen}
        tone="warning"
        title="Anyone can join Emmaus"
        subtitle="That includes people who know you. Share only if that is safe for you."
      />
      <ListRow
        icon={EyeOff}
        tone="success"
        title="Hide whenever you like"
        subtitle="Your area updates only while the app is open. Turning sharing off erases it."
      />
    </ListGroup>
  );
}
