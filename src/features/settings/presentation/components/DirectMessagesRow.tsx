import { useMutation } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { setAcceptsDirectChats } from '../../data/profile.repository';

export function DirectMessagesRow() {
  const { backend } = useServices();
  const { id, acceptsDirectChats } = useMember();
  const {
    mutate,
    reset,
    variables: requestedValue,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: (isAllowed: boolean) => setAcceptsDirectChats(backend, id, isAllowed),
    scope: { id: 'acceptsDirectChats' },
  });

  // The requested value shows until the profile listener has delivered it too.
  const isConfirmed = isSuccess && requestedValue === acceptsDirectChats;
  useEffect(() => {
    if (isConfirmed) reset();
  }, [isConfirmed, reset]);

  return (
    <SwitchRow
      icon={MessageCircle}
      tone="primary"
      title="Allow direct messages"
      subtitle="From other adult members"
      value={isPending || isSuccess ? requestedValue : acceptsDirectChats}
      onChange={mutate}
    />
  );
}
