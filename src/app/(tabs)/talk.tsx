export { TalkScreen as default } from '@/features/chat/presentation/screens/TalkScreen';
