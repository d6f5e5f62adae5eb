export { PasskeysScreen as default } from '@/features/passkeys/presentation/screens/PasskeysScreen';
