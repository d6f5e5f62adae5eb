import { DENOMINATION_LABELS } from '@emmaus/contracts/denomination';
import type { NearbyMember } from '@emmaus/contracts/nearby';
import type { Profile } from '@emmaus/contracts/profile';
import { memo } from 'react';

import { Card } from '@/components/Card';
import { isolateText } from '@/core/domain/displayText';
import { MemberAvatar } from '@/features/members/presentation/components/MemberAvatar';
import { useMemberName, useProfile } from '@/features/members/presentation/hooks/useProfile';

import { DistanceRow } from './DistanceRow';

function summarizeProfile({ denomination, bio }: Profile): string {
  return [
    denomination !== 'undisclosed' && DENOMINATION_LABELS[denomination],
    bio && isolateText(bio.replace(/\s+/g, ' ')),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface NearbyMemberCardProps {
  member: NearbyMember;
  onOpen: (userId: string) => void;
}

export const NearbyMemberCard = memo(function NearbyMemberCard({
  member: { userId, distanceKm },
  onOpen,
}: NearbyMemberCardProps) {
  const { data: profile } = useProfile(userId);
  const name = useMemberName(userId);
  return (
    <Card isFlush>
      <DistanceRow
        leading={<MemberAvatar userId={userId} size={44} />}
        title={name}
        subtitle={profile ? summarizeProfile(profile) : ''}
        distanceKm={distanceKm}
        onPress={() => onOpen(userId)}
      />
    </Card>
  );
});
