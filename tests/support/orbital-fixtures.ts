import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { computeCrossProduct, computeDotProduct, readVector } from '../../src/utils/geometry/vector';
import { locateField } from '../../src/utils/orbitals/dataset';
import { decodeGrid, decodeOrbital } from '../../src/utils/orbitals/dataset-encoding';
import { createUnbondedMolecule } from './bonding-structures';

/** The fixtures were calculated with PySCF 2.14. */
export function readOrbitalFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures/orbitals', fileName), 'utf8');
}

export function selectField({ metadata, chunks }, fieldIndex) {
  const { layout, chunkIndices } = locateField(metadata, fieldIndex);
  return { layout, chunks: chunkIndices.map((index) => chunks[index]) };
}

/** Returns the grid of a cube dataset, or the shells and coefficients of a wavefunction. */
export function decodeField(dataset, fieldIndex) {
  const { layout, chunks } = selectField(dataset, fieldIndex);
  return layout.kind === 'grid' ? decodeGrid(layout.geometry, chunks) : decodeOrbital(layout.indexInChunk, chunks);
}

/** Each atom is [element, x, y, z]. */
export function createMoleculeFromRows(atoms) {
  return createUnbondedMolecule(atoms.map(([element, ...position]) => [element, position]));
}

/** Positive for a closed mesh whose triangles are counterclockwise from outside. */
export function computeSignedVolume({ positions, indices }) {
  let volume = 0;
  for (let index = 0; index < indices.length; index += 3) {
    const [a, b, c] = [0, 1, 2].map((corner) => readVector(positions, indices[index + corner]));
    volume += computeDotProduct(a, computeCrossProduct(b, c)) / 6;
  }
  return volume;
}
