export { FeaturedChurchesScreen as default } from '@/features/churches/presentation/screens/FeaturedChurchesScreen';
