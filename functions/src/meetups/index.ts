export { joinGroup } from './joinGroup';
export { leaveGroup } from './leaveGroup';
export { proposeGroup } from './proposeGroup';
