export { ProfileFormScreen as default } from '@/features/settings/presentation/screens/ProfileFormScreen';
