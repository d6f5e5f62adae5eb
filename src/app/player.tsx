export { PlayerScreen as default } from '@/features/audio/presentation/screens/PlayerScreen';
