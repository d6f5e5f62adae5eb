export { NewsFeedScreen as default } from '@/features/newsFeed/presentation/screens/NewsFeedScreen';
