import { z } from 'zod';

import { readStructureFile } from '../../src/utils/formats/read-structure-file';
import { isTrajectory } from '../../src/utils/formats/trajectory';
import { EXPORT_FORMATS, writeStructureFile } from '../../src/utils/formats/write-structure-file';
import { computeCellParameters } from '../../src/utils/geometry/cell';
import { computeComposition, type Composition } from '../../src/utils/structure/composition';
import type { Site } from '../../src/utils/structure/types';
import type { JobCommands } from './types';

/** Most sites share their species list, so each list is converted once. */
function describeSites(sites: readonly Site[]): object[] {
  const compositions = new Map<Site['species'], Composition>();
  return sites.map((site) => {
    if (!compositions.has(site.species)) compositions.set(site.species, computeComposition([site]));
    return { species: compositions.get(site.species), position: site.position };
  });
}

export const FILE_COMMANDS: JobCommands = {
  import: ({ bytes, name }) => {
    const { structure, dataset, notices } = readStructureFile(bytes, name);
    const { lattice, sites } = structure;
    return {
      kind: lattice ? 'crystal' : 'molecule',
      siteCount: sites.length,
      composition: computeComposition(sites),
      cell: lattice && computeCellParameters(lattice.vectors),
      frameCount: isTrajectory(dataset) ? dataset.metadata.frameCount : 1,
      notices,
      sites: describeSites(sites),
    };
  },
  export: ({ bytes, name }, params) => {
    const file = readStructureFile(bytes, name);
    return { text: writeStructureFile(file.structure, z.enum(EXPORT_FORMATS).parse(params.format), file.name) };
  },
};
