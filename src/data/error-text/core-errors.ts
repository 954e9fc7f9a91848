import type { ErrorTexts } from './types';

export const CORE_ERROR_TEXTS: ErrorTexts = {
  'degenerate-cell': () => 'Cell is degenerate',
  'unknown-element': ({ symbol }) => `“${symbol}” is not a chemical element.`,
  'invalid-symmetry-operation': ({ operation }) => `“${operation}” is not a symmetry operation.`,
  'database-too-new': () =>
    'Your projects were saved by a newer version of Cellwright. Update the app to open them. Nothing has been changed.',
  'damaged-project': () => 'This project is damaged and cannot be opened. Your other projects are not affected.',
  'view-unavailable': () => 'The 3D view is not showing, so it cannot be saved as a picture.',
  'job-failed': () => 'The calculation failed. Please try again.',
  'worker-unavailable': () => 'The calculation could not start. Please try again.',
  'worker-terminated': () =>
    'The device stopped the calculation, probably for lack of memory. Close other apps and try again.',
};
