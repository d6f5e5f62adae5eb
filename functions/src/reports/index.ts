export { createReport } from './createReport';
