import { LRUCache } from 'lru-cache';

import type { SearchReply, SearchRow, StructureReply, StructureSource } from '../src/data/services/backend-contract';
import { formatHillFormula } from '../src/utils/structure/composition';
import { Cod } from './providers/cod';
import { parseMaterialQuery } from './providers/material-query';
import type { MaterialsProject } from './providers/materials-project';
import { createMaterialsApiClient } from './providers/materials-project-api';
import { createOptimadeClient } from './providers/materials-project-optimade';
import { PubChem } from './providers/pubchem';
import type { ProviderUrls } from './providers/upstream';

const CACHE_DURATION_MS = 6 * 60 * 60 * 1000;
const MAX_CACHE_ENTRY_COUNT = 5000;
const MAX_CACHE_CHARACTER_COUNT = 32 * 1024 * 1024;

/** Search and load across the providers. Only successful replies are cached, in memory. */
export class StructureCatalog {
  private readonly pubChem: PubChem;
  private readonly materialsProject: MaterialsProject;
  private readonly cod: Cod;
  private readonly cache = new LRUCache<string, object>({
    ttl: CACHE_DURATION_MS,
    max: MAX_CACHE_ENTRY_COUNT,
    maxSize: MAX_CACHE_CHARACTER_COUNT,
    sizeCalculation: (value, key) => key.length + JSON.stringify(value).length,
  });

  constructor(urls: ProviderUrls, materialsProjectApiKey: string | undefined) {
    this.pubChem = new PubChem(urls.pubchem);
    this.cod = new Cod(urls.cod);
    this.materialsProject = materialsProjectApiKey
      ? createMaterialsApiClient(urls.materialsProject, materialsProjectApiKey)
      : createOptimadeClient(urls.optimade);
  }

  searchMolecule(query: string, signal: AbortSignal): Promise<SearchReply> {
    return this.searchSources(query.toLowerCase(), [['pubchem', () => this.pubChem.search(query, signal)]]);
  }

  async searchMaterial(text: string, signal: AbortSignal): Promise<SearchReply> {
    const query = parseMaterialQuery(text);
    if (query.kind !== 'formula') {
      const provider = query.kind === 'cod' ? this.cod : this.materialsProject;
      return this.searchSources(query.id, [[query.kind, () => provider.searchId(query.id, signal)]]);
    }
    return this.searchSources(formatHillFormula(query.composition), [
      ['materials-project', () => this.materialsProject.searchFormula(query.composition, signal)],
      ['cod', () => this.cod.searchFormula(query.composition, signal)],
    ]);
  }

  /** `id` has passed `structureIdSchema`. */
  load(id: string, signal: AbortSignal): Promise<StructureReply> {
    return this.getCached(`load ${id}`, () => {
      if (id.startsWith('mp-')) return this.materialsProject.load(id, signal);
      return id.startsWith('cod-') ? this.cod.load(id.slice('cod-'.length), signal) : this.pubChem.load(id, signal);
    });
  }

  /** One provider's failure does not hide another's rows. It is an error only if no provider answers. */
  private async searchSources(
    key: string,
    searches: readonly [StructureSource, () => Promise<SearchRow[]>][],
  ): Promise<SearchReply> {
    const outcomes = await Promise.allSettled(
      searches.map(([source, search]) => this.getCached(`${source} ${key}`, search)),
    );
    const failures = outcomes.filter((outcome) => outcome.status === 'rejected');
    if (failures.length === outcomes.length) throw failures[0].reason;
    return {
      rows: outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? outcome.value : [])),
      unavailableSources: searches
        .filter((_, index) => outcomes[index].status === 'rejected')
        .map(([source]) => source),
    };
  }

  private async getCached<Value extends object>(key: string, fetchValue: () => Promise<Value>): Promise<Value> {
    const cachedValue = this.cache.get(key) as Value | undefined;
    if (cachedValue) return cachedValue;
    const value = await fetchValue();
    this.cache.set(key, value);
    return value;
  }
}
