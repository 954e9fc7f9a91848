import type { ErrorTexts } from './types';

export const ORBITAL_ERROR_TEXTS: ErrorTexts = {};
