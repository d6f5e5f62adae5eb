export { ProposalScreen as default } from '@/features/editor/presentation/screens/ProposalScreen';
