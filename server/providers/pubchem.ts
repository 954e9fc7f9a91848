import { z } from 'zod';

import type { SearchRow, StructureReply } from '../../src/data/services/backend-contract';
import { BackendError } from '../backend-error';
import { PUBCHEM, PubChemThrottle } from './pubchem-throttle';
import { createNotFoundError, getReplyText, MAX_ROW_COUNT, parseReply } from './upstream';

const MAX_CID = 2 ** 31 - 1;
const MOLFILE_END = 'M  END';
const GREEK_LETTER_NAMES: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
  ε: 'epsilon',
  κ: 'kappa',
  λ: 'lambda',
  μ: 'mu',
  ω: 'omega',
};

const cidsSchema = z.object({ IdentifierList: z.object({ CID: z.array(z.number().int()) }) });
const propertiesSchema = z.object({
  PropertyTable: z.object({
    Properties: z.array(
      z.object({
        CID: z.number().int(),
        Title: z.string().optional(),
        MolecularFormula: z.string().optional(),
        MolecularWeight: z.union([z.string(), z.number()]).optional(),
      }),
    ),
  }),
});

export class PubChem {
  private readonly baseUrl: string;
  private readonly throttle = new PubChemThrottle();

  constructor(baseUrl: string) {
    this.baseUrl = baseUrl;
  }

  /** `query` is a name, or a CID with or without the prefix "CID". */
  async search(query: string, signal: AbortSignal): Promise<SearchRow[]> {
    const cidText = /^(?:cid:?\s*)?(\d+)$/i.exec(query)?.[1];
    const foundCids = cidText ? [Number(cidText)] : await this.findCids(query, signal);
    // CID 0 is PubChem's placeholder for no match.
    const cids = foundCids.filter((cid) => cid >= 1 && cid <= MAX_CID).slice(0, MAX_ROW_COUNT);
    if (cids.length === 0) return [];
    const reply = await this.throttle.request(
      `${this.baseUrl}/compound/cid/${cids.join()}/property/Title,MolecularFormula,MolecularWeight/JSON`,
      { signal },
    );
    if (reply.status === 404) return [];
    // An unknown CID has a row without a formula.
    return parseReply(reply, propertiesSchema).PropertyTable.Properties.flatMap(
      ({ CID, Title, MolecularFormula, MolecularWeight }) =>
        MolecularFormula
          ? {
              id: String(CID),
              title: Title ?? MolecularFormula,
              preview: [MolecularFormula, MolecularWeight].filter(Boolean).join(' · '),
              source: 'pubchem',
            }
          : [],
    );
  }

  /** Returns the 3D conformer, or else the 2D record, which the app embeds. */
  async load(cid: string, signal: AbortSignal): Promise<StructureReply> {
    for (const recordType of ['3d', '2d']) {
      const reply = await this.throttle.request(
        `${this.baseUrl}/compound/cid/${cid}/record/SDF?record_type=${recordType}`,
        { signal },
      );
      if (reply.status === 404 || reply.status === 400) continue;
      const endIndex = getReplyText(reply).indexOf(MOLFILE_END);
      if (endIndex < 0) throw new BackendError('provider-failed', `${PUBCHEM} returned a body that is not a molfile`);
      return { format: 'mol', text: `${reply.text.slice(0, endIndex)}${MOLFILE_END}\n` };
    }
    throw createNotFoundError(PUBCHEM);
  }

  /** Tries the exact name, then names that contain the words. */
  private async findCids(query: string, signal: AbortSignal): Promise<number[]> {
    const name = query.replace(/[α-ω]/g, (letter) => GREEK_LETTER_NAMES[letter] ?? letter);
    for (const options of ['', '?name_type=word']) {
      const reply = await this.throttle.request(`${this.baseUrl}/compound/name/cids/JSON${options}`, {
        method: 'POST',
        body: new URLSearchParams({ name }),
        signal,
      });
      if (reply.status === 400) return [];
      if (reply.status !== 404) return parseReply(reply, cidsSchema).IdentifierList.CID;
    }
    return [];
  }
}
