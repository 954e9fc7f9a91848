import type { ErrorTexts } from './types';

export const CORE_ERROR_TEXTS: ErrorTexts = {
  'degenerate-cell': () => 'Cell is degenerate',
  'unknown-element': ({ symbol }) => `“${symbol}” is not a chemical element.`,
  'invalid-symmetry-operation': ({ operation }) => `“${operation}” is not a symmetry operation.`,
};
