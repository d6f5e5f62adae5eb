export { NewPostScreen as default } from '@/features/wall/presentation/screens/NewPostScreen';
