export { BibleSearchScreen as default } from '@/features/bible/presentation/screens/BibleSearchScreen';
