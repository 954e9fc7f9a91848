export { redirectSystemPath } from '../src/data/import-request';
