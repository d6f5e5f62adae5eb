export { BlockedMembersScreen as default } from '@/features/members/presentation/screens/BlockedMembersScreen';
