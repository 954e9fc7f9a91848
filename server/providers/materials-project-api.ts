import { z } from 'zod';

import type { SearchRow } from '../../src/data/services/backend-contract';
import { multiplyVectorMatrix } from '../../src/utils/geometry/matrix';
import {
  createMaterialCif,
  createMaterialRow,
  elementSchema,
  formatReducedFormula,
  latticeSchema,
  MATERIALS_PROJECT,
  vectorSchema,
  type MaterialsProject,
} from './materials-project';
import { createNotFoundError, MAX_ROW_COUNT, parseReply, requestUpstream } from './upstream';

const summarySchema = z.object({
  material_id: z.string(),
  formula_pretty: z.string(),
  nsites: z.number(),
  symmetry: z.object({ symbol: z.string() }).nullish(),
  energy_above_hull: z.number().nullish(),
});
const structureSchema = z.object({
  structure: z.object({
    lattice: z.object({ matrix: latticeSchema }),
    sites: z.array(z.object({ abc: vectorSchema, species: z.array(z.object({ element: elementSchema })).length(1) })),
  }),
});

/** The interface that needs a key. It adds space groups and has newer data. */
export function createMaterialsApiClient(baseUrl: string, apiKey: string): MaterialsProject {
  async function fetchEntries<Schema extends z.ZodObject>(
    query: Record<string, string>,
    schema: Schema,
    signal: AbortSignal,
  ): Promise<z.infer<Schema>[]> {
    const url = `${baseUrl}/materials/summary/?${new URLSearchParams({ ...query, _fields: Object.keys(schema.shape).join() })}`;
    const reply = await requestUpstream(MATERIALS_PROJECT, url, { headers: { 'X-API-KEY': apiKey }, signal });
    return parseReply(reply, z.object({ data: z.array(schema) })).data;
  }

  async function search(query: Record<string, string>, signal: AbortSignal): Promise<SearchRow[]> {
    const entries = await fetchEntries(
      { ...query, deprecated: 'false', _sort_fields: 'energy_above_hull', _limit: String(MAX_ROW_COUNT) },
      summarySchema,
      signal,
    );
    return entries.map((entry) =>
      createMaterialRow({
        id: entry.material_id,
        formula: entry.formula_pretty,
        siteCount: entry.nsites,
        spaceGroup: entry.symmetry?.symbol,
        energyAboveHullEv: entry.energy_above_hull,
      }),
    );
  }

  return {
    searchFormula: (composition, signal) => search({ formula: formatReducedFormula(composition) }, signal),
    searchId: (id, signal) => search({ material_ids: id }, signal),

    async load(id, signal) {
      const [entry] = await fetchEntries({ material_ids: id }, structureSchema, signal);
      if (!entry) throw createNotFoundError(MATERIALS_PROJECT);
      const { lattice, sites } = entry.structure;
      return createMaterialCif(
        id,
        lattice.matrix,
        sites.map(({ abc, species }) => ({
          element: species[0].element,
          cartesianPosition: multiplyVectorMatrix(abc, lattice.matrix),
        })),
      );
    },
  };
}
