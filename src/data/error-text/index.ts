import { DomainError } from '../../utils/errors';
import { CORE_ERROR_TEXTS } from './core-errors';
import { ANALYSIS_ERROR_TEXTS } from './analysis-errors';
import { DRAWING_ERROR_TEXTS } from './drawing-errors';
import { EDITING_ERROR_TEXTS } from './editing-errors';
import { FILE_ERROR_TEXTS } from './file-errors';
import { FORCE_FIELD_ERROR_TEXTS } from './force-field-errors';
import { ONLINE_ERROR_TEXTS } from './online-errors';
import { ORBITAL_ERROR_TEXTS } from './orbital-errors';
import { SURFACE_ERROR_TEXTS } from './surface-errors';
import type { ErrorTexts } from './types';

const ERROR_TEXTS: ErrorTexts = {
  ...CORE_ERROR_TEXTS,
  ...ANALYSIS_ERROR_TEXTS,
  ...DRAWING_ERROR_TEXTS,
  ...EDITING_ERROR_TEXTS,
  ...FILE_ERROR_TEXTS,
  ...FORCE_FIELD_ERROR_TEXTS,
  ...ONLINE_ERROR_TEXTS,
  ...ORBITAL_ERROR_TEXTS,
  ...SURFACE_ERROR_TEXTS,
};

/** Returns the text that the user sees for any thrown value. */
export function getErrorText(error: unknown): string {
  const text = error instanceof DomainError ? ERROR_TEXTS[error.code]?.(error.details) : undefined;
  return text ?? 'Something went wrong. Please try again.';
}
