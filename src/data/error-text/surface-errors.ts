import type { ErrorTexts } from './types';

export const SURFACE_ERROR_TEXTS: ErrorTexts = {};
