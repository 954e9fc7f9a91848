import { importFile, importText } from '../formats/import-project';

export const FILE_JOBS = { importFile, importText };
