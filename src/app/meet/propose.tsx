export { ProposeGroupScreen as default } from '@/features/meetups/presentation/screens/ProposeGroupScreen';
