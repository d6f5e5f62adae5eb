import type { Church } from '@emmaus/contracts/curated/collections';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Heart from 'lucide-react-native/icons/heart';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';

import { WELCOME_KINDS } from '../../domain/church';

const APPEARANCES = {
  affirming: { icon: Heart, tone: 'primary' },
  friendly: { icon: DoorOpen, tone: 'success' },
} as const;

export function WelcomeBadge({ welcome }: Pick<Church, 'welcome'>) {
  return <Badge label={WELCOME_KINDS[welcome].label} {...APPEARANCES[welcome]} />;
}

/** Explains the word on the badge. */
export function WelcomeRow({ welcome }: Pick<Church, 'welcome'>) {
  const { label, description } = WELCOME_KINDS[welcome];
  return <ListRow title={label} subtitle={description} {...APPEARANCES[welcome]} />;
}
