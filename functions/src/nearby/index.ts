export { findNearbyMembers } from './findNearbyMembers';
