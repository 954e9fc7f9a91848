import { buildBandArchive } from '../../../src/utils/analysis/export/kpoints';
import { tabulateZonePoints } from '../../../src/utils/analysis/export/result-tables';
import { getZoneFitContent } from '../../../src/utils/analysis/figures/zone-camera';
import { buildZoneFigure } from '../../../src/utils/analysis/figures/zone-figure';
import type { BrillouinZone } from '../../../src/utils/analysis/zone/brillouin-zone';
import { getLatticeName } from '../../../src/utils/analysis/zone/zone-labels';
import type { Camera } from '../../../src/utils/camera/camera';
import { fitCamera } from '../../../src/utils/camera/fit';
import { createFileName } from '../../../src/utils/formats/file-name';
import { listExportLosses } from '../../../src/utils/formats/write-structure-file';
import { getSetting } from '../../../src/utils/symmetry/space-groups';
import { formatCount } from '../../../src/utils/text/number-text';
import type { ResultReport } from '../result-report';

function describeArchive({ primitiveCell }: BrillouinZone): string {
  const description = `For VASP: the path and its primitive cell of ${formatCount(primitiveCell.sites.length, 'site')}`;
  const losesOccupancies = listExportLosses(primitiveCell, 'poscar').includes('occupancies');
  return losesOccupancies ? `${description}. Each site is written as its main element, fully occupied` : description;
}

/** The picture has the rotation that `getCamera` gives at the time of export. */
export function buildZoneReport(zone: BrillouinZone, projectName: string, getCamera: () => Camera): ResultReport<'bz'> {
  return {
    result: zone,
    description: getLatticeName(zone),
    name: 'Brillouin zone',
    parameters: [
      ['extended_bravais_type', zone.bravaisType],
      ['space_group', getSetting(zone.hallNumber).number],
      ['path', zone.path.map((segment) => segment.join('-')).join(' ')],
      ...zone.reciprocalVectors.map(
        (vector, axis) =>
          [`b${axis + 1}_per_angstrom`, `(${vector.map((value) => value.toFixed(6)).join(' ')})`] as const,
      ),
    ],
    files: [
      {
        label: 'KPOINTS and POSCAR (ZIP)',
        description: describeArchive(zone),
        buildFile: () => ({
          name: createFileName(`${projectName} band path`, 'zip'),
          mimeType: 'application/zip',
          content: buildBandArchive(zone, projectName),
        }),
      },
    ],
    tables: [
      { name: 'Points', description: 'Fractional and Cartesian coordinates', tabulate: () => tabulateZonePoints(zone) },
    ],
    buildFigure(size, palette) {
      const camera = fitCamera(getCamera().rotation, getZoneFitContent(zone), { x: 0, y: 0, ...size });
      return buildZoneFigure(zone, camera, null, size, palette);
    },
    isSquare: true,
  };
}
