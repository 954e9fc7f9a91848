import type { ErrorTexts } from './types';

export const EDITING_ERROR_TEXTS: ErrorTexts = {};
