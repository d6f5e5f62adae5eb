export { GroupScreen as default } from '@/features/meetups/presentation/screens/GroupScreen';
