/** OpenChemLib takes a stated valence as a limit, and adds no hydrogens to reach it. These are written out for it. */
import { addVectors } from '../../geometry/vector';
import { AROMATIC_BOND_ORDER } from '../../molecule/topology/hybridization';
import { getStandardValence } from '../../molecule/topology/valence';
import { sumValues } from '../../numbers';
import { getElement } from '../../tables/elements';
import {
  AROMATIC_BOND_TYPE,
  COORDINATE_BOND_TYPE,
  HYDROGEN_BOND_TYPE,
  type Molfile,
  type MolfileBond,
} from './molfile';

/** A coordinate bond counts for its acceptor alone. */
function getValenceContribution({ first, second, type }: MolfileBond, atom: number): number {
  if ((atom !== first && atom !== second) || type === HYDROGEN_BOND_TYPE) return 0;
  if (type === COORDINATE_BOND_TYPE) return atom === second ? 1 : 0;
  if (type === AROMATIC_BOND_TYPE) return AROMATIC_BOND_ORDER;
  return type <= 3 ? type : 1;
}

/** Returns the drawing with a hydrogen atom for each bond that an unusual stated valence implies. */
export function addStatedHydrogens(molfile: Molfile): Molfile {
  const atoms = molfile.atoms.map((atom) => ({ ...atom }));
  const bonds = [...molfile.bonds];
  molfile.atoms.forEach(({ element, position, charge, valence }, atom) => {
    if (valence === undefined) return;
    const isStandard = valence === getStandardValence(element, charge);
    if (isStandard || getElement(element).isMetal) atoms[atom].valence = undefined;
    if (isStandard) return;
    const bondedValence = sumValues(molfile.bonds.map((bond) => getValenceContribution(bond, atom)));
    for (let index = 1; index <= valence - bondedValence; index++) {
      bonds.push({ first: atom, second: atoms.length, type: 1, stereo: 0 });
      // Steps of 1 radian keep the hydrogens apart. The embedder replaces these positions.
      const hydrogenPosition = addVectors(position, [Math.cos(index), Math.sin(index), 0]);
      atoms.push({ element: 'H', position: hydrogenPosition, charge: 0, radical: 0 });
    }
  });
  return { ...molfile, atoms, bonds };
}
