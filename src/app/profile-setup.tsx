export { ProfileSetupScreen as default } from '@/features/auth/presentation/screens/ProfileSetupScreen';
