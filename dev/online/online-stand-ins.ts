import { describeProjectContext } from '../../src/data/chat/project-context';
import type { AssistantRequest, SearchRow } from '../../src/data/services/backend-contract';
import type { Services } from '../../src/data/services/services';
import { DomainError } from '../../src/utils/errors';
import type { BehaviorStore, StandInBehavior } from '../stand-in-behavior';
import { listMaterialRecords, listMoleculeRecords, type SampleRecord } from './sample-records';

const DELAY_MS = 3000;

/** A `timeout` never settles, so that the app's own timeout is what ends the request. */
async function simulateRequest(behavior: StandInBehavior['search']): Promise<void> {
  if (behavior === 'error') throw new DomainError('provider-failed', 'the stand-in behavior is "error"');
  if (behavior === 'delay') await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
  if (behavior === 'timeout') await new Promise(() => undefined);
}

function findRows(records: readonly SampleRecord[], query: string): SearchRow[] {
  const foldedQuery = query.normalize('NFKC').toLowerCase();
  return records
    .map(({ row }) => row)
    .filter(
      ({ id, title }) =>
        [id, id.replace('cod-', '')].includes(foldedQuery) || title.toLowerCase().includes(foldedQuery),
    );
}

function buildAnswer({ context }: AssistantRequest): string {
  return [
    'This answer comes from a **development stand-in**, not from a model. It received:',
    '- your question',
    `- ${context ? describeProjectContext(context) : 'no project data'}`,
  ].join('\n');
}

export function createOnlineStandIns(
  store: BehaviorStore,
): Pick<Services, 'connectivity' | 'structureSearch' | 'assistant'> {
  return {
    connectivity: {
      checkIsOnline: async () => !store.getState().isOffline,
      subscribe: (listener) => store.subscribe(({ isOffline }) => listener(!isOffline)),
    },
    structureSearch: {
      async searchMolecule(query) {
        await simulateRequest(store.getState().search);
        return { rows: findRows(listMoleculeRecords(), query), unavailableSources: [] };
      },
      async searchMaterial(query) {
        const { search } = store.getState();
        await simulateRequest(search);
        const rows = findRows(listMaterialRecords(), query);
        if (search !== 'partial') return { rows, unavailableSources: [] };
        return { rows: rows.filter(({ source }) => source !== 'cod'), unavailableSources: ['cod'] };
      },
      async load(id) {
        await simulateRequest(store.getState().search);
        const record = [...listMoleculeRecords(), ...listMaterialRecords()].find(({ row }) => row.id === id);
        if (!record) throw new DomainError('not-found', `no sample record has id "${id}"`);
        return record.structure;
      },
    },
    assistant: {
      async askQuestion(request) {
        await simulateRequest(store.getState().assistant);
        return buildAnswer(request);
      },
    },
  };
}
