export { SuspendedMembersScreen as default } from '@/features/moderation/presentation/screens/SuspendedMembersScreen';
