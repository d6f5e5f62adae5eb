export { deleteCuratedItem } from './deleteCuratedItem';
export { reviewGroupProposal } from './reviewGroupProposal';
export { saveCuratedItem } from './saveCuratedItem';
