/** The chirality classes of OpenSMILES for square-planar, trigonal-bipyramidal and octahedral centers. */
import { RADIANS_PER_DEGREE, type Vector3 } from '../../geometry/vector';

/**
 * By class, from 1: the vertex of each ligand, in the order of the text. U and D are the ends of the axis. The digits
 * count the equatorial vertices counterclockwise, as seen from U.
 */
const VERTICES_BY_SHAPE: Readonly<Record<string, string>> = {
  SP: '0123 0213 0132',
  TB:
    'U012D U021D U01D2 U02D1 U0D12 U0D21 UD012 UD021 0U12D 0U1D2 ' +
    '0U21D 0U2D1 0UD12 0UD21 01U2D 01UD2 012UD 021UD 02UD1 02U1D',
  OH:
    'U0123D U0321D U012D3 U0132D U013D2 U01D23 U01D32 U0213D U021D3 U0231D U023D1 U02D13 U02D31 U0312D U031D2 ' +
    'U032D1 U03D12 U03D21 U0D123 U0D132 U0D213 U0D231 U0D312 U0D321 UD0123 UD0132 UD0213 UD0231 UD0312 UD0321',
};
const AXIAL_DIRECTIONS: Readonly<Record<string, Vector3>> = { U: [0, 0, 1], D: [0, 0, -1] };

export const COORDINATION_CLASS_PATTERN = /@(SP|TB|OH)(\d+)/;

/** Returns the ideal direction of each ligand for a class such as "@SP1", or null if there is no such class. */
export function listLigandDirections(coordinationClass: string): Vector3[] | null {
  const [, shape = '', number] = COORDINATION_CLASS_PATTERN.exec(coordinationClass) ?? [];
  const vertices = VERTICES_BY_SHAPE[shape]?.split(' ')[Number(number) - 1];
  if (!vertices) return null;
  const stepRadians = (shape === 'TB' ? 120 : 90) * RADIANS_PER_DEGREE;
  return [...vertices].map((vertex) => {
    const radians = stepRadians * Number(vertex);
    return AXIAL_DIRECTIONS[vertex] ?? [Math.cos(radians), Math.sin(radians), 0];
  });
}
