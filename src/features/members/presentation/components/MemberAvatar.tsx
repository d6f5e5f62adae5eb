import { Avatar } from '@/components/Avatar';

import { useProfile } from '../hooks/useProfile';

/** A silhouette while the profile loads, and for an unavailable member. */
export function MemberAvatar({ userId, size }: { userId: string | null; size?: number }) {
  const { data: profile } = useProfile(userId);
  return (
    <Avatar
      id={userId ?? ''}
      name={profile?.displayName}
      photoUrl={profile?.photoUrl}
      size={size}
    />
  );
}
