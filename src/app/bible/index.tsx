export { ReaderScreen as default } from '@/features/bible/presentation/screens/ReaderScreen';
