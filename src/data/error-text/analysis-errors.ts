import type { ErrorTexts } from './types';

export const ANALYSIS_ERROR_TEXTS: ErrorTexts = {};
