/** Predicts which scenes take over 100 ms to build on Hermes, so that the screen can show progress first. */
import { findLocalChange, MAX_CHANGED_SITE_COUNT } from '../structure/bonding/bond-graph';
import { haveEqualSiteSettings, type SceneInput } from './build-scene';

const MAX_QUICK_REBUILD_SITE_COUNT = 2_000;
/** Even a local update makes a few passes over all sites. */
const MAX_QUICK_UPDATE_SITE_COUNT = 20_000;

export function isSlowToUpdate(siteCount: number, changedSiteCount: number): boolean {
  const isLocal = changedSiteCount <= MAX_CHANGED_SITE_COUNT;
  return siteCount > (isLocal ? MAX_QUICK_UPDATE_SITE_COUNT : MAX_QUICK_REBUILD_SITE_COUNT);
}

/** Whether a builder that last drew `previous` is slow to draw `next`. */
export function isSlowToDraw(previous: SceneInput, next: SceneInput): boolean {
  const siteCount = next.structure.sites.length;
  if (siteCount <= MAX_QUICK_REBUILD_SITE_COUNT) return false;
  return (
    siteCount > MAX_QUICK_UPDATE_SITE_COUNT ||
    !haveEqualSiteSettings(previous, next) ||
    previous.display.labels !== next.display.labels ||
    !findLocalChange(previous.structure, next.structure)
  );
}
