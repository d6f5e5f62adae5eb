export { ContentListScreen as default } from '@/features/editor/presentation/screens/ContentListScreen';
