export { OwnProposalsScreen as default } from '@/features/meetups/presentation/screens/OwnProposalsScreen';
