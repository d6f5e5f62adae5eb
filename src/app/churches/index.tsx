export { ChurchDirectoryScreen as default } from '@/features/churches/presentation/screens/ChurchDirectoryScreen';
