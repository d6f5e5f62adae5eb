export { blockMember } from './blockMember';
export { unblockMember } from './unblockMember';
