export { createPost, deletePost, updatePost } from './postCallables';
export { createReply, deleteReply } from './replyCallables';
export { setPostReaction } from './setPostReaction';
