import { formatCount } from '../../utils/text/number-text';
import type { ErrorTexts } from './types';

export const SURFACE_ERROR_TEXTS: ErrorTexts = {
  'collinear-atoms': () => 'These three atoms lie on one line, so they do not define a plane.',
  'plane-needs-three-atoms': ({ atomCount }) =>
    `Select exactly 3 atoms to define a plane. You have selected ${atomCount}.`,
  'zero-miller-indices': () => '(000) is not a plane. Make at least one index non-zero.',
  'slab-needs-bulk': () =>
    'A surface is cut from a crystal that repeats along all three axes. To add atoms to this one, define a plane.',
  'slab-too-large': ({ siteCount, maxSiteCount }) =>
    `This slab would have ${formatCount(Number(siteCount), 'site')}, and the limit is ${formatCount(Number(maxSiteCount), 'site')}. Use fewer layers or repeats.`,
  'adsorption-site-occupied': () => 'This site is already occupied.',
};
