export { ProposalListScreen as default } from '@/features/editor/presentation/screens/ProposalListScreen';
