export { ScheduleTalkScreen as default } from '@/features/liveTalks/presentation/screens/ScheduleTalkScreen';
