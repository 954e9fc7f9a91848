import { CanonizerUtil, type Molecule } from 'openchemlib';

import type { BondOrder } from '../../structure/types';
import { depictMolecule } from '../depiction/depict-molecule';
import { layOutPreview } from '../depiction/preview-layout';
import { computeFormula, convertToMolecule } from '../drawing/chemistry';
import { parseSmiles } from '../smiles/parse-smiles';
import { countAtoms, type Formula } from './formula-text';
import { getBondOrder, listBonds, type IsomerGraph } from './isomer-graph';
import { MAX_ISOMER_HEAVY_ATOM_COUNT, searchIsomers } from './isomers';
import { findKnownName, listKnownMatches } from './known-molecules';
import type { Candidate, Interpretation, KnownMolecule } from './types';
import { findVseprSpecies } from './vsepr';

export const MAX_ISOMER_COUNT = 80;

function createCandidate(smiles: string, name: string | null, molecule = parseSmiles(smiles)): Candidate {
  layOutPreview(molecule);
  return { smiles, name, shape: null, depiction: depictMolecule(molecule) };
}

/** Equal for stereoisomers and for the Kekulé structures of one molecule. */
function computeConstitutionKey(molecule: Molecule): string {
  const copy = molecule.getCompactCopy();
  copy.stripIsotopInfo();
  return CanonizerUtil.getIDCode(copy, CanonizerUtil.NOSTEREO);
}

function convertGraph(graph: IsomerGraph): Molecule {
  return convertToMolecule({
    atoms: graph.atoms.map(({ element, charge }) => ({ element, charge, x: 0, y: 0 })),
    bonds: listBonds(graph).map(([from, to]) => ({
      from,
      to,
      order: getBondOrder(graph, from, to) as BondOrder,
      stereo: 'none',
    })),
  });
}

/** Appends the isomers that `candidates` lacks. */
function addIsomers(
  formula: Formula,
  candidates: readonly Candidate[],
): Pick<Interpretation, 'candidates' | 'isomerCount' | 'isTruncated'> {
  const keys = new Set(candidates.map(({ smiles }) => computeConstitutionKey(parseSmiles(smiles))));
  const { graphs, isComplete } = searchIsomers(formula);
  const allCandidates = [...candidates];
  for (const graph of graphs) {
    const molecule = convertGraph(graph);
    const key = computeConstitutionKey(molecule);
    if (keys.has(key)) continue;
    if (keys.size === MAX_ISOMER_COUNT) return { candidates: allCandidates, isomerCount: keys.size, isTruncated: true };
    keys.add(key);
    allCandidates.push(createCandidate(molecule.toIsomericSmiles(), null, molecule));
  }
  return { candidates: allCandidates, isomerCount: keys.size, isTruncated: !isComplete };
}

export function hasTooManyAtomsToSearch({ composition }: Formula): boolean {
  return countAtoms(composition) - (composition.H ?? 0) > MAX_ISOMER_HEAVY_ATOM_COUNT;
}

/** Known molecules first, then the VSEPR species or the isomers. There may be no candidate. */
export function interpretFormula(formula: Formula, knownMolecules: readonly KnownMolecule[]): Interpretation {
  const knownCandidates = listKnownMatches(formula, knownMolecules).map(({ smiles, name }) =>
    createCandidate(smiles, name),
  );
  const base = { notation: 'formula', formula, isomerCount: null } as const;
  if (hasTooManyAtomsToSearch(formula)) return { ...base, candidates: knownCandidates, isTruncated: true };

  const species = findVseprSpecies(formula);
  if (!species) return { ...base, ...addIsomers(formula, knownCandidates) };
  // The other valence-correct graphs of an AXₙ formula are not known species, such as a three-membered ring for SO₂.
  const candidates = knownCandidates.length > 0 ? knownCandidates : [createCandidate(species.smiles, null)];
  return {
    ...base,
    candidates: [{ ...candidates[0], shape: species.shape }, ...candidates.slice(1)],
    isTruncated: false,
  };
}

export function interpretSmiles(
  smiles: string,
  molecule: Molecule,
  title: string | null,
  knownMolecules: readonly KnownMolecule[],
): Interpretation {
  const candidates = [createCandidate(smiles, title ?? findKnownName(molecule, knownMolecules), molecule)];
  return {
    notation: 'smiles',
    formula: computeFormula(molecule),
    candidates,
    isomerCount: null,
    isTruncated: false,
  };
}
