export { ContentFormScreen as default } from '@/features/editor/presentation/screens/ContentFormScreen';
