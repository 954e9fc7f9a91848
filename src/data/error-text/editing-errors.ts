import type { ErrorTexts } from './types';

const formatCount = (count: string | number): string => Number(count).toLocaleString('en-GB');

export const EDITING_ERROR_TEXTS: ErrorTexts = {
  'symmetry-needs-sites': () => 'The cell is empty. Add a site first.',
  'symmetry-not-found': () => 'No space group fits these sites. Check for atoms that overlap, or lower the tolerance.',
  'supercell-too-large': ({ siteCount, maxSiteCount }) =>
    `That makes ${formatCount(siteCount)} sites, and a supercell can have ${formatCount(maxSiteCount)}. Use fewer repeats.`,
  'project-full': ({ maxSiteCount }) => `A project can have ${formatCount(maxSiteCount)} atoms. Delete some first.`,
  'position-occupied': ({ element }) => `There is already an atom (${element}) at that position.`,
  'space-group-conflict': ({ element, otherElement }) =>
    `This group would put ${element} on a site that ${otherElement === element ? 'has another occupancy' : `${otherElement} occupies`}. Choose another group or setting.`,
  'space-group-too-large': ({ maxSiteCount }) =>
    `This group would make more than ${formatCount(maxSiteCount)} sites. Choose another group, or delete sites first.`,
};
