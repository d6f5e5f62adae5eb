import MessagesSquare from 'lucide-react-native/icons/messages-square';

import type { Invitation } from '@/features/auth/presentation/components/AccountNotice';

export const TALK_INVITATION: Invitation = {
  icon: MessagesSquare,
  title: 'Talk with people who understand',
  message: 'Join a live discussion or start your own. Only members can read what is said here.',
};
