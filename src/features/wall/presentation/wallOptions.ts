import type { Addressee } from '@emmaus/contracts/wall';
import PenLine from 'lucide-react-native/icons/pen-line';

import type { Option } from '@/components/option.types';
import type { Invitation } from '@/features/auth/presentation/components/AccountNotice';

const NAMED_ADDRESSEES: Option<Addressee>[] = [
  { value: 'pope', label: 'The Pope' },
  { value: 'god', label: 'God' },
  { value: 'anyone', label: 'Anyone' },
];

export const ADDRESSEE_OPTIONS: Option<Addressee>[] = [
  { value: 'all', label: 'Everyone' },
  ...NAMED_ADDRESSEES,
];

/** "All" shows every post, not only those addressed to everyone. */
export const FILTER_OPTIONS: Option<Addressee | null>[] = [
  { value: null, label: 'All' },
  ...NAMED_ADDRESSEES,
];

export const WALL_INVITATION: Invitation = {
  icon: PenLine,
  title: 'Write what is on your heart',
  message:
    'Share a prayer or a question with God, the Pope or anyone, and pray for each other. Only members can read the wall.',
};
