export { ConsoleScreen as default } from '@/features/editor/presentation/screens/ConsoleScreen';
