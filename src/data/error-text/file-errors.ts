import type { ErrorTexts } from './types';

export const FILE_ERROR_TEXTS: ErrorTexts = {};
