import type { ErrorTexts } from './types';

export const FORCE_FIELD_ERROR_TEXTS: ErrorTexts = {};
