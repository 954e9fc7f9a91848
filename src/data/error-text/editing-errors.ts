import { formatCount } from '../../utils/text/number-text';
import type { ErrorTexts } from './types';

const formatSites = (count: string | number): string => formatCount(Number(count), 'site');

export const EDITING_ERROR_TEXTS: ErrorTexts = {
  'symmetry-needs-sites': () => 'The cell is empty. Add a site first.',
  'symmetry-not-found': () => 'No space group fits these sites. Check for atoms that overlap, or lower the tolerance.',
  'supercell-too-large': ({ siteCount, maxSiteCount }) =>
    `${formatSites(siteCount)} is too many: a supercell can have ${formatSites(maxSiteCount)}. Use fewer repeats.`,
  'cell-too-small': ({ siteCount }) =>
    `This cell is too small to hold ${formatSites(siteCount)}, so it was not applied.`,
  'project-full': ({ maxSiteCount }) => `A project can have ${formatSites(maxSiteCount)}. Delete some first.`,
  'position-occupied': ({ element }) => `There is already an atom (${element}) at that position.`,
  'space-group-conflict': ({ element, otherElement }) =>
    element === otherElement
      ? `This group would merge ${element} sites with different occupancies. Choose another group or setting.`
      : `This group would put ${element} on a site of ${otherElement}. Choose another group or setting.`,
  'space-group-too-large': ({ maxSiteCount }) =>
    `This group would make more than ${formatSites(maxSiteCount)}. Choose another group, or delete sites first.`,
};
