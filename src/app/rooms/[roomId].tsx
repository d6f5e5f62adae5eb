export { RoomScreen as default } from '@/features/chat/presentation/screens/RoomScreen';
