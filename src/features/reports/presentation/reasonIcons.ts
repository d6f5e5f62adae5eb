import type { ReportReason } from '@emmaus/contracts/reports';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Megaphone from 'lucide-react-native/icons/megaphone';

import type { IconComponent } from '@/components/Icon';

export const REASON_ICONS: Record<ReportReason, IconComponent> = {
  harassment: HeartCrack,
  outing: LockOpen,
  sexual: EyeOff,
  danger: LifeBuoy,
  spam: Megaphone,
  other: Ellipsis,
};
