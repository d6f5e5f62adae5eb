export { FriendsNearScreen as default } from '@/features/nearby/presentation/screens/FriendsNearScreen';
