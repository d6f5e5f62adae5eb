export { refreshNewsFeed } from './refreshNewsFeed';
