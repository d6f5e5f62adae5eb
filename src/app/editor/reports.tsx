export { ReportQueueScreen as default } from '@/features/moderation/presentation/screens/ReportQueueScreen';
