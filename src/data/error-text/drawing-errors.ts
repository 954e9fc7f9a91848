import type { ErrorTexts } from './types';

export const DRAWING_ERROR_TEXTS: ErrorTexts = {};
