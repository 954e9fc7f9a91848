import type { ErrorTexts } from './types';

const formatCount = (count: string | number): string => Number(count).toLocaleString('en-GB');

export const EDITING_ERROR_TEXTS: ErrorTexts = {
  'symmetry-needs-sites': () => 'The cell is empty. Add a site first.',
  'symmetry-not-found': () => 'No space group fits these sites. Check for atoms that overlap, or lower the tolerance.',
  'supercell-too-large': ({ siteCount, maxSiteCount }) =>
    `That makes ${formatCount(siteCount)} sites, and a supercell can have ${formatCount(maxSiteCount)}. Use fewer repeats.`,
};
