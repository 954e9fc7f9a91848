import {
  computeComposition,
  convertToSubscripts,
  formatFormula,
  formatFormulaUnit,
} from '../../src/utils/structure/composition';
import type { Crystal } from '../../src/utils/structure/types';
import type { Slab } from '../../src/utils/surface/slab';
import type { SlabParameters } from '../../src/utils/surface/slab-parameters';
import type { Termination } from '../../src/utils/surface/terminations';
import { formatMillerIndices } from '../../src/utils/text/index-text';
import { formatCount } from '../../src/utils/text/number-text';
import type { Option } from '../common/OptionDialog';

export function createTerminationOption(termination: Termination): Option<string> {
  const { id, topFormula, bottomFormula, isSymmetric, isStoichiometric, isPolar, gapAngstrom } = termination;
  const traits = [isSymmetric ? 'symmetric' : `${convertToSubscripts(bottomFormula)} below`, isPolar && 'polar'].filter(
    Boolean,
  );
  return {
    value: id,
    label: `${convertToSubscripts(topFormula)} on top · ${traits.join(' · ')}`,
    description: `${isStoichiometric ? 'Stoichiometric' : 'Not stoichiometric'} · cut through a gap of ${gapAngstrom.toFixed(2)} Å`,
  };
}

export function describeSlab({ crystal: { sites }, thicknessAngstrom }: Slab): string {
  const formula = convertToSubscripts(formatFormula(computeComposition(sites)));
  return `${formula} · ${formatCount(sites.length, 'site')} · ${thicknessAngstrom.toFixed(2)} Å thick`;
}

/** Returns a name such as "Pt (111)". */
export function createSlabName({ sites }: Crystal, { indices }: SlabParameters): string {
  return `${convertToSubscripts(formatFormulaUnit(sites))} ${formatMillerIndices(indices)}`;
}
