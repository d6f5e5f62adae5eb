export { PostScreen as default } from '@/features/wall/presentation/screens/PostScreen';
