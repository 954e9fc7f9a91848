/** The Crystallography Open Database. */
import { z } from 'zod';

import type { SearchRow, StructureReply } from '../../src/data/services/backend-contract';
import { sortByHillOrder, type Composition } from '../../src/utils/structure/composition';
import { BackendError } from '../backend-error';
import { listFormulaTerms } from './material-query';
import { createNotFoundError, getReplyText, MAX_ROW_COUNT, parseReply, requestUpstream } from './upstream';

const COD = 'COD';

const fieldSchema = z.union([z.string(), z.number().transform(String)]).nullish();
const entriesSchema = z.array(
  z.object({
    file: z.coerce.string().regex(/^\d{7}$/),
    formula: fieldSchema,
    sg: fieldSchema,
    a: fieldSchema,
    year: fieldSchema,
    mineral: fieldSchema,
    chemname: fieldSchema,
    flags: fieldSchema,
    duplicateof: fieldSchema,
    status: fieldSchema,
  }),
);

export class Cod {
  private readonly baseUrl: string;

  constructor(baseUrl: string) {
    this.baseUrl = baseUrl;
  }

  searchFormula(composition: Composition, signal: AbortSignal): Promise<SearchRow[]> {
    const formula = listFormulaTerms(composition, sortByHillOrder(Object.keys(composition))).join(' ');
    return this.search(`formula=${encodeURIComponent(formula)}`, signal);
  }

  searchId(id: string, signal: AbortSignal): Promise<SearchRow[]> {
    return this.search(`id=${id}`, signal);
  }

  async load(id: string, signal: AbortSignal): Promise<StructureReply> {
    const reply = await requestUpstream(COD, `${this.baseUrl}/${id}.cif`, { signal });
    if (reply.status === 404) throw createNotFoundError(COD);
    if (!/^data_/m.test(getReplyText(reply)))
      throw new BackendError('provider-failed', `${COD} returned a body that is not a CIF`);
    return { format: 'cif', text: reply.text };
  }

  private async search(filter: string, signal: AbortSignal): Promise<SearchRow[]> {
    const reply = await requestUpstream(COD, `${this.baseUrl}/result?${filter}&format=json`, { signal });
    return parseReply(reply, entriesSchema)
      .filter(
        ({ flags, duplicateof, status }) =>
          flags?.includes('has coordinates') && !duplicateof && status !== 'retracted',
      )
      .slice(0, MAX_ROW_COUNT)
      .map(({ file, formula, sg, a, year, mineral, chemname }) => {
        const compactFormula = formula?.replace(/[- ]/g, '');
        const preview = [compactFormula, sg, a && `a = ${a} Å`, year].filter(Boolean).join(' · ');
        return { id: `cod-${file}`, title: mineral || chemname || compactFormula || file, preview, source: 'cod' };
      });
  }
}
