import { z } from 'zod';

import { DEFAULT_POWDER_PARAMETERS } from '../../src/utils/analysis/powder-parameters';
import { computeRdfCurve, DEFAULT_RDF_PARAMETERS } from '../../src/utils/analysis/radial-distribution';
import { encodeBase64 } from '../../src/utils/encoding/base64';
import { readStructureFile } from '../../src/utils/formats/read-structure-file';
import { isTrajectory } from '../../src/utils/formats/trajectory';
import { computeLength } from '../../src/utils/geometry/vector';
import { ANALYSIS_JOBS } from '../../src/utils/jobs/analysis-jobs';
import { isCrystal } from '../../src/utils/structure/structure';
import type { Crystal } from '../../src/utils/structure/types';
import { ignoreProgress } from './progress';
import type { InputFile, JobCommands } from './types';

const xrdSchema = z.object({
  wavelength: z.number().default(DEFAULT_POWDER_PARAMETERS.wavelengthAngstrom),
  radiation: z.enum(['xray', 'neutron']).default('xray'),
});
const rdfSchema = z.object({
  rMax: z.number().default(DEFAULT_RDF_PARAMETERS.rMaxAngstrom),
  binWidth: z.number().default(DEFAULT_RDF_PARAMETERS.binWidthAngstrom),
});
const electronSchema = z.object({
  zoneAxis: z.tuple([z.number(), z.number(), z.number()]),
  gMax: z.number().positive(),
});

function readCrystal({ bytes, name }: InputFile): Crystal {
  const { structure } = readStructureFile(bytes, name);
  if (!isCrystal(structure)) throw new Error(`${name} holds a molecule; expected a crystal`);
  return structure;
}

export const ANALYSIS_COMMANDS: JobCommands = {
  xrd: (file, params) => {
    const { wavelength, radiation } = xrdSchema.parse(params);
    const parameters = { ...DEFAULT_POWDER_PARAMETERS, wavelengthAngstrom: wavelength, radiation };
    const { peaks } = ANALYSIS_JOBS.computePowderPattern({ crystal: readCrystal(file), parameters }, ignoreProgress);
    return {
      peaks: peaks.map(({ twoThetaDegrees, dSpacingAngstrom, intensity, multiplicity, families }) => ({
        twoTheta: twoThetaDegrees,
        dSpacing: dSpacingAngstrom,
        intensity,
        multiplicity,
        hkl: families[0].indices.cell,
      })),
    };
  },

  'measured-pattern': ({ bytes }) => ANALYSIS_JOBS.readMeasuredPattern({ chunks: [encodeBase64(bytes)] }),

  rdf: ({ bytes, name }, params) => {
    const { rMax, binWidth } = rdfSchema.parse(params);
    const { structure } = readStructureFile(bytes, name);
    const parameters = { rMaxAngstrom: rMax, binWidthAngstrom: binWidth };
    return computeRdfCurve(ANALYSIS_JOBS.computeRdf({ structure, parameters }, ignoreProgress), null);
  },

  'electron-diffraction': (file, params) => {
    const parameters = { ...electronSchema.parse(params), indexBasis: 'cell' } as const;
    const { spots } = ANALYSIS_JOBS.computeElectronPattern({ crystal: readCrystal(file), parameters }, ignoreProgress);
    return {
      spots: spots.map(({ indices, x, y, intensity }) => ({ hkl: indices.cell, g: Math.hypot(x, y), intensity })),
    };
  },

  'brillouin-zone': (file) => {
    const zone = ANALYSIS_JOBS.computeBrillouinZone({ crystal: readCrystal(file) });
    return {
      extendedBravaisType: zone.bravaisType,
      faceCount: zone.faces.length,
      vertexCount: zone.vertices.length,
      volume: zone.volume,
      pointDistances: Object.fromEntries(zone.points.map(({ label, cartesian }) => [label, computeLength(cartesian)])),
      path: zone.path,
    };
  },

  msd: ({ bytes, name }) => {
    const { dataset } = readStructureFile(bytes, name);
    if (!isTrajectory(dataset)) throw new Error(`${name} holds one frame; expected a trajectory`);
    const parameters = { maxOriginCount: 1, maxPointCount: Infinity };
    return { msd: ANALYSIS_JOBS.computeMsd({ ...dataset, assignedCell: null, parameters }, ignoreProgress).total };
  },
};
