export { MyPostsScreen as default } from '@/features/wall/presentation/screens/MyPostsScreen';
