export { FamiliesScreen as default } from '@/features/initiatives/presentation/screens/FamiliesScreen';
