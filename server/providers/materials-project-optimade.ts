import { z } from 'zod';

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
import type { SearchRow } from '../../src/data/services/backend-contract';

/** The most that the service allows. Its rows are unsorted, so all are needed to find the most stable. */
const PAGE_LIMIT = 500;
const SUMMARY_FIELDS = 'chemical_formula_reduced,nsites,_mp_stability';

const summarySchema = z.object({
  id: z.string(),
  attributes: z.object({
    chemical_formula_reduced: z.string(),
    nsites: z.number(),
    _mp_stability: z
      .object({ 'gga_gga+u_r2scan': z.object({ energy_above_hull: z.number().nullish() }).nullish() })
      .nullish(),
  }),
});
const structureSchema = z.object({
  attributes: z
    .object({
      lattice_vectors: latticeSchema,
      cartesian_site_positions: z.array(vectorSchema),
      species_at_sites: z.array(elementSchema),
    })
    .refine((attributes) => attributes.cartesian_site_positions.length === attributes.species_at_sites.length),
});

function createRows(entries: readonly z.infer<typeof summarySchema>[]): SearchRow[] {
  return entries
    .filter(({ id }) => id.startsWith('mp-'))
    .map(({ id, attributes }) => ({
      id,
      formula: attributes.chemical_formula_reduced,
      siteCount: attributes.nsites,
      energyAboveHullEv: attributes._mp_stability?.['gga_gga+u_r2scan']?.energy_above_hull,
    }))
    .sort(
      (first, second) => (first.energyAboveHullEv ?? Number.MAX_VALUE) - (second.energyAboveHullEv ?? Number.MAX_VALUE),
    )
    .slice(0, MAX_ROW_COUNT)
    .map(createMaterialRow);
}

/** The interface that needs no key. It has no space groups. */
export function createOptimadeClient(baseUrl: string): MaterialsProject {
  /** An unknown ID gives 200 with null data, or 404. */
  async function fetchEntry<Entry>(path: string, schema: z.ZodType<Entry>, signal: AbortSignal): Promise<Entry | null> {
    const reply = await requestUpstream(MATERIALS_PROJECT, `${baseUrl}/structures/${path}`, { signal });
    return reply.status === 404 ? null : parseReply(reply, z.object({ data: schema.nullable() })).data;
  }

  return {
    async searchFormula(composition, signal) {
      const filter = encodeURIComponent(`chemical_formula_reduced="${formatReducedFormula(composition)}"`);
      const url = `${baseUrl}/structures?filter=${filter}&response_fields=${SUMMARY_FIELDS}&page_limit=${PAGE_LIMIT}`;
      return createRows(
        parseReply(
          await requestUpstream(MATERIALS_PROJECT, url, { signal }),
          z.object({ data: z.array(summarySchema) }),
        ).data,
      );
    },

    async searchId(id, signal) {
      const entry = await fetchEntry(id, summarySchema, signal);
      return createRows(entry ? [entry] : []);
    },

    async load(id, signal) {
      const entry = await fetchEntry(id, structureSchema, signal);
      if (!entry) throw createNotFoundError(MATERIALS_PROJECT);
      const {
        lattice_vectors: vectors,
        cartesian_site_positions: positions,
        species_at_sites: elements,
      } = entry.attributes;
      return createMaterialCif(
        id,
        vectors,
        elements.map((element, index) => ({ element, cartesianPosition: positions[index] })),
      );
    },
  };
}
