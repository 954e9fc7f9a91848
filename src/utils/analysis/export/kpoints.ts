/** A VASP KPOINTS file in line mode. Its coordinates hold only for `zone.primitiveCell`. */
import { strToU8, zipSync } from 'fflate';

import { writeStructureFile } from '../../formats/write-structure-file';
import { formatFixed } from '../../text/number-text';
import type { BrillouinZone } from '../zone/brillouin-zone';

const POINTS_PER_SEGMENT = 40;

function writeKpoints({ bravaisType, points, path }: BrillouinZone): string {
  const linesByLabel = new Map(
    points.map(({ label, fractional }) => [
      label,
      `${fractional.map((value) => formatFixed(value, 10, 14)).join('')} ! ${label}`,
    ]),
  );
  const segments = path.map((labels) => labels.map((label) => linesByLabel.get(label)).join('\n'));
  return [
    `Band path for ${bravaisType} (Hinuma et al. 2017); use with the accompanying POSCAR`,
    POINTS_PER_SEGMENT,
    'Line-mode',
    'Reciprocal',
    `${segments.join('\n\n')}\n`,
  ].join('\n');
}

/** Returns a ZIP archive of KPOINTS and POSCAR, under the names that VASP reads. */
export function buildBandArchive(zone: BrillouinZone, title: string): Uint8Array {
  const poscar = writeStructureFile(zone.primitiveCell, 'poscar', `${title}, standard primitive cell`);
  return zipSync({ KPOINTS: strToU8(writeKpoints(zone)), POSCAR: strToU8(poscar) }, { level: 0 });
}
