import { useState } from 'react';

import { navigateBack } from '@/components/screen/navigateBack';
import { Screen } from '@/components/screen/Screen';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';

import { PostFallback } from '../components/PostFallback';
import { PostThread } from '../components/PostThread';
import { ReplyComposer } from '../components/ReplyComposer';
import { useRoutePost } from '../hooks/useRoutePost';
import { useWallMenu } from '../hooks/useWallMenu';
import { WALL_INVITATION } from '../wallOptions';

export function PostScreen() {
  return (
    <MemberGate title="Post" invitation={WALL_INVITATION}>
      <PostDetail />
    </MemberGate>
  );
}

function PostDetail() {
  const query = useRoutePost();
  // The menu outlives the thread, because a deletion or a block removes the post while it is open.
  const { openPostMenu, openReplyMenu, menu } = useWallMenu(navigateBack);
  const [sentReplyId, setSentReplyId] = useState<string | null>(null);
  const post = query.data;
  return (
    <Screen
      title={post?.liveTalkId ? 'Live talk' : 'Post'}
      footer={post && <ReplyComposer postId={post.id} onSent={setSentReplyId} />}
    >
      {post ? (
        <PostThread
          post={post}
          sentReplyId={sentReplyId}
          onOpenPostMenu={openPostMenu}
          onOpenReplyMenu={openReplyMenu}
        />
      ) : (
        <PostFallback query={query} />
      )}
      {menu}
    </Screen>
  );
}
