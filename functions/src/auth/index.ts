export { cancelRegistration } from './cancelRegistration';
export { createProfile } from './createProfile';
export { requestSignInCode } from './requestSignInCode';
export { verifySignInCode } from './verifySignInCode';
