export { reinstateMember } from './reinstateMember';
export { resolveReport } from './resolveReport';
export { suspendMember } from './suspendMember';
export { updateModerationSettings } from './updateModerationSettings';
