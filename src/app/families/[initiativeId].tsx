export { RegionListScreen as default } from '@/features/initiatives/presentation/screens/RegionListScreen';
