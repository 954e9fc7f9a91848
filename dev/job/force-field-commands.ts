import { createForceField } from '../../src/utils/force-field/force-field';
import { displaceSites } from '../../src/utils/force-field/optimization-frame';
import { optimizeGeometry } from '../../src/utils/force-field/optimize';
import { buildStructureSystem } from '../../src/utils/force-field/structure-system';
import { readStructureFile } from '../../src/utils/formats/read-structure-file';
import { embedSmiles } from '../../src/utils/molecule/embedding/embed';
import { computeComposition, formatHillFormula } from '../../src/utils/structure/composition';
import { getMainElement } from '../../src/utils/structure/structure';
import type { JobCommands } from './types';

export const FORCE_FIELD_COMMANDS: JobCommands = {
  'uff-energy': ({ bytes, name }) => {
    const { structure } = readStructureFile(bytes, name);
    // Terms between fixed atoms are left out of an optimisation, and this job reports all of them.
    const sites = structure.sites.map((site) => ({ ...site, isFixed: false }));
    const { system, positions } = buildStructureSystem({ ...structure, sites }, { releasesFramework: true });
    return {
      energy: createForceField(system, positions).evaluate(positions, new Float64Array(positions.length)),
      atomTypes: system.types.map((type) => type.name),
    };
  },
  optimize: ({ bytes, name }, params) => {
    const { structure } = readStructureFile(bytes, name);
    const releasesFramework = params.releasesFramework === true;
    const { frame, stopReason, scope } = optimizeGeometry({ structure, releasesFramework });
    const { energy, stepCount, rmsGradient } = frame;
    const positions = displaceSites(structure, frame).map((site) => site.position);
    return { energy, stepCount, rmsGradient, stopReason, ...scope, positions };
  },
  embed: ({ bytes }) => {
    const { sites } = embedSmiles(new TextDecoder().decode(bytes));
    return {
      formula: formatHillFormula(computeComposition(sites)),
      atomCount: sites.length,
      elements: sites.map(getMainElement),
      positions: sites.map((site) => site.position),
    };
  },
};
