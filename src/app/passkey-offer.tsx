export { PasskeyOfferScreen as default } from '@/features/passkeys/presentation/screens/PasskeyOfferScreen';
