export { SafeguardsScreen as default } from '@/features/moderation/presentation/screens/SafeguardsScreen';
