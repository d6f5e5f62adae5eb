export { deletePasskey, listPasskeys } from './management';
export { finishPasskeyRegistration, startPasskeyRegistration } from './registration';
export { finishPasskeySignIn, startPasskeySignIn } from './signIn';
