export { HelpScreen as default } from '@/features/helplines/presentation/screens/HelpScreen';
