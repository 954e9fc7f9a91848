import { computeCellParameters, type CellParameters } from '../../utils/geometry/cell';
import { roundToDecimals } from '../../utils/numbers';
import { convertToSubscripts, formatStructureFormula } from '../../utils/structure/composition';
import { isCrystal } from '../../utils/structure/structure';
import type { Structure } from '../../utils/structure/types';
import type { ProjectContext } from '../services/backend-contract';

function roundCell({ a, b, c, alpha, beta, gamma }: CellParameters): CellParameters {
  const roundLength = (length: number): number => roundToDecimals(length, 4);
  const roundAngle = (angle: number): number => roundToDecimals(angle, 2);
  return {
    a: roundLength(a),
    b: roundLength(b),
    c: roundLength(c),
    alpha: roundAngle(alpha),
    beta: roundAngle(beta),
    gamma: roundAngle(gamma),
  };
}

/** Null for a molecule without atoms, which has nothing to attach. */
export function buildProjectContext(structure: Structure): ProjectContext | null {
  const formula = formatStructureFormula(structure);
  if (!isCrystal(structure)) return structure.sites.length > 0 ? { formula } : null;
  return { formula, cell: roundCell(computeCellParameters(structure.lattice.vectors)) };
}

/** Lists every value of the context. */
export function describeProjectContext({ formula, cell }: ProjectContext): string {
  const cellText = cell && `cell ${cell.a}, ${cell.b}, ${cell.c}\u00A0Å, ${cell.alpha}°, ${cell.beta}°, ${cell.gamma}°`;
  return [convertToSubscripts(formula), cellText].filter(Boolean).join(' and ');
}
