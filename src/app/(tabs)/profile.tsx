export { ProfileScreen as default } from '@/features/settings/presentation/screens/ProfileScreen';
