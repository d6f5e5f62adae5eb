import { activeTalks, transitionMatchingTalks } from './liveTalks';

export function cancelTalksInRoom(roomId: string): Promise<void> {
  return transitionMatchingTalks(activeTalks.where('roomId', '==', roomId), 'cancelled');
}

export function cancelTalksByHost(userId: string): Promise<void> {
  return transitionMatchingTalks(activeTalks.where('hostId', '==', userId), 'cancelled');
}

export function cancelTalkOfPost(postId: string): Promise<void> {
  return transitionMatchingTalks(activeTalks.where('postId', '==', postId), 'cancelled');
}
