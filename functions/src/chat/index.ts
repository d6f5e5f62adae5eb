export { createDiscussion } from './createDiscussion';
export { deleteMessage } from './deleteMessage';
export { getOrCreateDirectChat } from './directChats';
export { joinRoom, leaveRoom } from './membership';
export { sendMessage } from './sendMessage';
