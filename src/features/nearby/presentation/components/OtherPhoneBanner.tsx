import { useMutation, useQuery } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Banner } from '@/components/Banner';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { hasLocationShare, locationShareKeys } from '../../data/locationShare.repository';
import { useSharingState } from '../hooks/useSharingState';

/** Warns of a row on the server. Mount it only while this phone has written none. */
export function OtherPhoneBanner() {
  const { backend } = useServices();
  const { id: userId } = useMember();
  const { deleteRow } = useSharingState();
  const { data: hasShare, refetch } = useQuery({
    queryKey: locationShareKeys.row,
    queryFn: () => hasLocationShare(backend, userId),
    gcTime: 0,
  });
  const deletion = useMutation({ mutationFn: deleteRow, onSuccess: () => refetch() });

  if (!hasShare) return null;
  return (
    <Banner
      icon={Smartphone}
      tone="warning"
      title="Members can still see your area"
      message="It was shared from another phone, or before this app was reinstalled. If you still use that phone, turn sharing off there too."
      action={{ label: 'Hide me now', isBusy: deletion.isPending, onPress: deletion.mutate }}
    />
  );
}
