import { HOUR_MS } from '@emmaus/contracts/time';
import type { Post } from '@emmaus/contracts/wall';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { fetchIsPraying, postKeys, setPostReaction } from '../../data/post.repository';

interface ReactionChange {
  /** The snapshot of the post that was on screen at the press. */
  post: Post;
  isPraying: boolean;
  expectedCount: number;
}

/** The member's reaction to `post`. A toggle shows at once, and is undone if the server refuses it. */
export function usePraying(post: Post) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const { id: userId } = useMember();

  const { data: isPraying = false } = useQuery({
    queryKey: postKeys.ownReaction(post.id),
    queryFn: () => fetchIsPraying(backend, post.id, userId),
    enabled: post.reactionCount > 0,
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });

  const {
    mutate,
    variables: lastChange,
    isPending,
    isError,
  } = useMutation({
    // Mutations in one scope run in order, so the last of several quick presses wins.
    scope: { id: 'postReactions' },
    mutationFn: (change: ReactionChange) =>
      setPostReaction(backend, change.post.id, change.isPraying),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: postKeys.ownReaction(change.post.id) });
      queryClient.setQueryData(postKeys.ownReaction(change.post.id), change.isPraying);
    },
    onError(error, change) {
      queryClient.setQueryData(postKeys.ownReaction(change.post.id), !change.isPraying);
      // A request that timed out may still have been applied.
      void queryClient.invalidateQueries({ queryKey: postKeys.ownReaction(change.post.id) });
      showErrorToast(error);
    },
  });

  // The response and the post's next snapshot arrive in either order.
  const isAwaitingCount =
    lastChange?.post.id === post.id && !isError && (isPending || lastChange.post === post);
  const prayingCount = isAwaitingCount ? lastChange.expectedCount : post.reactionCount;

  function togglePraying(): void {
    mutate({ post, isPraying: !isPraying, expectedCount: prayingCount + (isPraying ? -1 : 1) });
  }

  return { isPraying, prayingCount, togglePraying };
}
