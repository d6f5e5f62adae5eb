import Sprout from 'lucide-react-native/icons/sprout';

import type { Invitation } from '@/features/auth/presentation/components/AccountNotice';

export const PROPOSAL_INVITATION: Invitation = {
  icon: Sprout,
  title: 'Know a group, or want to start one?',
  message: 'Sign in to propose it. An editor reviews each group before it is listed.',
};
