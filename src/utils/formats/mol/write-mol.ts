import { computeValence, createStructureGraph } from '../../molecule/topology/graph';
import { countOpenValences } from '../../molecule/topology/valence';
import { sumValues } from '../../numbers';
import { findIndexById, getMainElement } from '../../structure/structure';
import type { Structure } from '../../structure/types';
import { formatFixed } from '../../text/number-text';
import { convertToSingleLine, joinLines } from '../text/fields';
import { MAX_V2000_COUNT, ZERO_VALENCE_CODE, type ConnectionTable, type Molfile } from './molfile';

const MAX_LINE_LENGTH = 80;
const PAIRS_PER_PROPERTY_LINE = 8;
const COORDINATE_WIDTH = 10;
const ABSOLUTE_STEREO_FLAG = 1;
/** Up to this, a negative coordinate leaves a space before it in its ten columns. */
const MAX_V2000_COORDINATE = 999.999;
/** A radical or a carbene. With more open valences, the structure is one whose hydrogens were left out. */
const MAX_UNPAIRED_ELECTRON_COUNT = 2;

function formatFields(values: readonly number[], width = 3): string {
  return values.map((value) => String(value).padStart(width)).join('');
}

function formatPropertyLines(name: string, values: readonly number[]): string[] {
  const pairs = values.flatMap((value, index) => (value === 0 ? [] : [formatFields([index + 1, value], 4)]));
  const lines: string[] = [];
  while (pairs.length > 0) {
    const linePairs = pairs.splice(0, PAIRS_PER_PROPERTY_LINE);
    lines.push(`M  ${name}${formatFields([linePairs.length])}${linePairs.join('')}`);
  }
  return lines;
}

function formatV2000({ atoms, bonds }: ConnectionTable): string[] {
  const charges = atoms.map(({ charge }) => charge);
  const radicals = atoms.map(({ radical }) => radical);
  return [
    `${formatFields([atoms.length, bonds.length, 0, 0, ABSOLUTE_STEREO_FLAG, 0, 0, 0, 0, 0, 999])} V2000`,
    ...atoms.map(({ element, position, valence }) => {
      const coordinates = position.map((value) => formatFixed(value, 4, COORDINATE_WIDTH)).join('');
      const valenceCode = valence === 0 ? ZERO_VALENCE_CODE : (valence ?? 0);
      return `${coordinates} ${element.padEnd(3)} 0${'  0'.repeat(4)}${formatFields([valenceCode])}${'  0'.repeat(6)}`;
    }),
    ...bonds.map(({ first, second, type, stereo }) => formatFields([first + 1, second + 1, type, stereo])),
    ...formatPropertyLines('CHG', charges),
    ...formatPropertyLines('RAD', radicals),
  ];
}

function formatV3000({ atoms, bonds }: ConnectionTable): string[] {
  const lines = [
    'BEGIN CTAB',
    `COUNTS ${atoms.length} ${bonds.length} 0 0 ${ABSOLUTE_STEREO_FLAG}`,
    'BEGIN ATOM',
    ...atoms.map(({ element, position, charge, valence }, index) => {
      const coordinates = position.map((value) => formatFixed(value, 4)).join(' ');
      const options = (charge === 0 ? '' : ` CHG=${charge}`) + (valence === undefined ? '' : ` VAL=${valence || -1}`);
      return `${index + 1} ${element} ${coordinates} 0${options}`;
    }),
    'END ATOM',
    ...(bonds.length === 0
      ? []
      : [
          'BEGIN BOND',
          ...bonds.map(({ first, second, type }, index) => `${index + 1} ${type} ${first + 1} ${second + 1}`),
          'END BOND',
        ]),
    'END CTAB',
  ];
  return ['  0  0  0  0  0  0  0  0  0  0999 V3000', ...lines.map((line) => `M  V30 ${line}`)];
}

/** Writes V2000, which every program reads. A 3D molecule that does not fit its columns is written as V3000. */
export function formatMolfile(molfile: Molfile): string {
  const { title, isFlat, atoms, bonds } = molfile;
  const fitsV2000 =
    Math.max(atoms.length, bonds.length) <= MAX_V2000_COUNT &&
    atoms.every(({ position }) => position.every((value) => Math.abs(value) <= MAX_V2000_COORDINATE));
  // The title must not read as the record separator, a data header or a line of the table.
  const safeTitle = convertToSingleLine(title).replace(/^(?=\$|>|M END|[\d ]+V[23]000$)/i, '_');
  return joinLines([
    safeTitle.slice(0, MAX_LINE_LENGTH),
    `  Cellwrig          ${isFlat ? '2D' : '3D'}`,
    '',
    ...(fitsV2000 || isFlat ? formatV2000(molfile) : formatV3000(molfile)),
    'M  END',
  ]);
}

/** The 3D coordinates carry the stereochemistry. A radical states its valence, or readers would add a hydrogen. */
export function writeMol(structure: Structure, title: string): string {
  const { sites, bonds } = structure;
  const graph = createStructureGraph(structure);
  const openValenceCounts = sites.map((_, atom) => countOpenValences(graph, atom));
  const isComplete = sumValues(openValenceCounts) <= MAX_UNPAIRED_ELECTRON_COUNT;
  return formatMolfile({
    title,
    isFlat: false,
    atoms: sites.map((site, atom) => ({
      element: getMainElement(site),
      position: site.position,
      charge: site.charge,
      radical: 0,
      valence: isComplete && openValenceCounts[atom] > 0 ? computeValence(graph, atom) : undefined,
    })),
    bonds: bonds.map(({ siteA, siteB, order }) => ({
      first: findIndexById(sites, siteA),
      second: findIndexById(sites, siteB),
      type: order,
      stereo: 0,
    })),
  });
}
