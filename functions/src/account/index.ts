export { deleteAccount } from './deleteAccount';
export { exportAccountData } from './exportAccountData';
