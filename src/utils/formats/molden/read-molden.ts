/** Molden files: the [Atoms], [GTO] and [MO] sections, and the flags that make shells spherical, in any order. */
import { DomainError } from '../../errors';
import { scaleVector } from '../../geometry/vector';
import { MAX_CARTESIAN_ANGULAR_MOMENTUM } from '../../orbitals/angular';
import { countBasisFunctions, type Shell } from '../../orbitals/basis';
import { resolveConvention } from '../../orbitals/conventions';
import { encodeWavefunction } from '../../orbitals/dataset-encoding';
import { ANGSTROMS_PER_BOHR } from '../../orbitals/units';
import type { MolecularOrbital, Wavefunction } from '../../orbitals/wavefunction';
import { createMolecule, createSite } from '../../structure/structure';
import type { Site } from '../../structure/types';
import { createNoAtomsError, createTruncationError, createValueError } from '../text/file-error';
import { LineReader } from '../text/line-reader';
import type { FileContent, ReadOptions } from '../types';
import { readAtoms, type MoldenAtom } from './atoms';
import { assertCoefficientCount, readOrbitals } from './orbitals';
import { readNextHeader } from './sections';
import { readShells, type ListedShell } from './shells';

const FORMAT_NAME = 'Molden';
const TITLE_SEARCH_LENGTH = 500;

/** The angular momenta that each flag makes spherical. [5D] implies 7F. */
const SPHERICAL_FLAGS = new Map([
  ['5d', [2, 3]],
  ['5d7f', [2, 3]],
  ['5d10f', [2]],
  ['7f', [3]],
  ['9g', [4]],
]);

interface MoldenSections {
  atoms: MoldenAtom[];
  shells: ListedShell[];
  orbitals: MolecularOrbital[];
  readonly names: Set<string>;
}

function readSections(reader: LineReader, { reportProgress }: ReadOptions): MoldenSections {
  const sections: MoldenSections = { atoms: [], shells: [], orbitals: [], names: new Set() };
  for (let header = readNextHeader(reader); header; header = readNextHeader(reader)) {
    const { name, argument } = header;
    if (name === 'atoms') sections.atoms = readAtoms(reader, argument);
    else if (name === 'gto') sections.shells = readShells(reader);
    else if (name === 'mo') sections.orbitals = sections.orbitals.concat(readOrbitals(reader, reportProgress));
    sections.names.add(name);
  }
  return sections;
}

/** Ghost atoms carry basis functions but are not part of the molecule. */
function createSites(atoms: readonly MoldenAtom[]): Site[] {
  const listsCharges = atoms.some(({ nuclearCharge }) => nuclearCharge !== 0);
  const sites: Site[] = [];
  for (const { element, nuclearCharge, positionAngstrom } of atoms) {
    const isGhost = element === null || (listsCharges && nuclearCharge === 0);
    if (!isGhost) sites.push(createSite(sites.length, element, positionAngstrom));
  }
  if (sites.length === 0) throw createNoAtomsError(FORMAT_NAME);
  return sites;
}

function createShells({ atoms, shells }: MoldenSections, sphericalMomenta: readonly number[]): Shell[] {
  // Where the numbers in [Atoms] repeat, [GTO] counts the atoms from 1.
  const hasDistinctNumbers = new Set(atoms.map(({ number }) => number)).size === atoms.length;
  const atomsByNumber = new Map(atoms.map((atom, index) => [hasDistinctNumbers ? atom.number : index + 1, atom]));
  return shells.map(({ atomNumber, lineNumber, ...shell }) => {
    const atom = atomsByNumber.get(atomNumber);
    const location = { formatName: FORMAT_NAME, lineNumber };
    if (!atom) throw createValueError(location, 'a shell of an atom in [Atoms]', `atom ${atomNumber}`);
    const { angularMomentum } = shell;
    return {
      ...shell,
      center: scaleVector(atom.positionAngstrom, 1 / ANGSTROMS_PER_BOHR),
      isSpherical: sphericalMomenta.includes(angularMomentum) || angularMomentum > MAX_CARTESIAN_ANGULAR_MOMENTUM,
    };
  });
}

/** Follows the flags, unless the coefficients fit only an all-spherical or all-Cartesian basis. */
function createBasis(sections: MoldenSections): Shell[] {
  const flaggedMomenta = [...sections.names].flatMap((name) => SPHERICAL_FLAGS.get(name) ?? []);
  const candidates = [flaggedMomenta, [2, 3, 4], []].map((momenta) => createShells(sections, momenta));
  const listedCount = sections.orbitals.reduce((count, { coefficients }) => Math.max(count, coefficients.length), 0);
  const shells = candidates.find((candidate) => countBasisFunctions(candidate) === listedCount) ?? candidates[0];
  const functionCount = countBasisFunctions(shells);
  if (listedCount > functionCount) {
    const message = `${FORMAT_NAME} orbitals have ${listedCount} coefficients, but [GTO] defines ${functionCount} functions`;
    throw new DomainError('molden-basis-mismatch', message, { listedCount, functionCount });
  }
  return shells;
}

function createWavefunction(reader: LineReader, sections: MoldenSections): Wavefunction {
  const shells = createBasis(sections);
  const functionCount = countBasisFunctions(shells);
  assertCoefficientCount(reader, sections.orbitals.length, functionCount);
  const orbitals = sections.orbitals.map((orbital) => {
    const coefficients = new Float32Array(functionCount);
    coefficients.set(orbital.coefficients);
    return { ...orbital, coefficients };
  });
  return resolveConvention({ shells, orbitals }, /orca_2mkl/i.test(reader.text.slice(0, TITLE_SEARCH_LENGTH)));
}

export function readMolden(text: string, options: ReadOptions = {}): FileContent {
  const reader = new LineReader(text, FORMAT_NAME);
  const sections = readSections(reader, options);
  const structure = createMolecule(createSites(sections.atoms), []);
  if (sections.names.has('sto')) return { structure, notices: [{ code: 'molden-slater-basis' }] };
  if (sections.orbitals.length === 0) {
    // A frequency or optimization file may have a basis without orbitals; otherwise the orbitals were cut off.
    const isComplete = !sections.names.has('gto') || sections.names.has('freq') || sections.names.has('geometries');
    if (!isComplete) throw createTruncationError(reader, 'orbitals in an [MO] section');
    return { structure, notices: [{ code: 'molden-no-orbitals' }] };
  }
  return { structure, dataset: encodeWavefunction(createWavefunction(reader, sections), structure, 'molden') };
}
