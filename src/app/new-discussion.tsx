export { NewDiscussionScreen as default } from '@/features/chat/presentation/screens/NewDiscussionScreen';
