export { MemberProfileScreen as default } from '@/features/members/presentation/screens/MemberProfileScreen';
