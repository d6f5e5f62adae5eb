export { ReadingScreen as default } from '@/features/content/presentation/screens/ReadingScreen';
