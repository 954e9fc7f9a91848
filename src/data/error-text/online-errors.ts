import type { ErrorTexts } from './types';

export const ONLINE_ERROR_TEXTS: ErrorTexts = {};
