export { BookmarksScreen as default } from '@/features/bible/presentation/screens/BookmarksScreen';
