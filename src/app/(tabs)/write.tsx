export { WallScreen as default } from '@/features/wall/presentation/screens/WallScreen';
