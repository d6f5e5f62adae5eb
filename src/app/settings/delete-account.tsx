export { DeleteAccountScreen as default } from '@/features/account/presentation/screens/DeleteAccountScreen';
