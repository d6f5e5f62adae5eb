import type { Addressee } from '@emmaus/contracts/wall';
import PenLine from 'lucide-react-native/icons/pen-line';

import type { Option } from '@/components/option.types';
import type { Invitation } from '@/features/auth/presentation/components/AccountNotice';

export const ADDRESSEE_LABELS: Record<Addressee, string> = {
  all: 'Everyone',
  pope: 'The Pope',
  god: 'God',
  anyone: 'Anyone',
};

/** "All" shows every post, not only those addressed to everyone. */
export const FILTER_OPTIONS: Option<Addressee | null>[] = [
  { value: null, label: 'All' },
  ...(['pope', 'god', 'anyone'] as const).map((value) => ({
    value,
    label: ADDRESSEE_LABELS[value],
  })),
];

export const WALL_INVITATION: Invitation = {
  icon: PenLine,
  title: 'Write what is on your heart',
  message:
    'Share a prayer or a question with God, the Pope or anyone, and pray for each other. Only members can read the wall.',
};
