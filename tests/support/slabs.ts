import { cutSlab } from '../../src/utils/surface/slab';
import { DEFAULT_SLAB_PARAMETERS } from '../../src/utils/surface/slab-parameters';
import { findSymmetry } from '../../src/utils/symmetry/find-symmetry';
import { createPresetDraft } from './presets';

/** Cuts a crystal, or the preset with that label: four layers of one primitive surface cell unless `overrides` differ. */
export function cutTestSlab(source, indices, overrides = {}) {
  const crystal = typeof source === 'string' ? createPresetDraft(source).structure : source;
  return cutSlab(crystal, findSymmetry(crystal), {
    ...DEFAULT_SLAB_PARAMETERS,
    repeatA: 1,
    repeatB: 1,
    indices,
    ...overrides,
  });
}
