export { cancelLiveTalk } from './cancelLiveTalk';
export { scheduleLiveTalk } from './scheduleLiveTalk';
