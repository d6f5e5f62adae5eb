export { GroupListScreen as default } from '@/features/meetups/presentation/screens/GroupListScreen';
