export { EditPostScreen as default } from '@/features/wall/presentation/screens/EditPostScreen';
