import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow';
import { formatTimeAgo } from '@/core/domain/formatTime';
import { useNow } from '@/core/presentation/hooks/useNow';
import { MemberAvatar } from '@/features/members/presentation/components/MemberAvatar';
import { useMemberName, useProfile } from '@/features/members/presentation/hooks/useProfile';

/** Shows the account's age, because the accounts of a raid are new. */
export function ReportedAuthor({ authorId }: { authorId: string | null }) {
  const now = useNow();
  const name = useMemberName(authorId);
  const { data: author } = useProfile(authorId);
  return (
    <ListRow
      leading={<MemberAvatar userId={authorId} size={44} />}
      title={name}
      subtitle={author ? `Joined · ${formatTimeAgo(author.createdAt, now)}` : undefined}
      onPress={author ? () => router.push(`/members/${author.id}`) : undefined}
    />
  );
}
