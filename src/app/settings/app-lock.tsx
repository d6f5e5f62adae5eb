export { AppLockSettingsScreen as default } from '@/features/appLock/presentation/screens/AppLockSettingsScreen';
