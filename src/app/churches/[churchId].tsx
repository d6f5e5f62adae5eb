export { ChurchScreen as default } from '@/features/churches/presentation/screens/ChurchScreen';
