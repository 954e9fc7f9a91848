/** What the two Materials Project interfaces share. */
import { z } from 'zod';

import type { SearchRow, StructureReply } from '../../src/data/services/backend-contract';
import { writeCif } from '../../src/utils/formats/cif/write-cif';
import { computeCellVolume, wrapPosition } from '../../src/utils/geometry/cell';
import { invertMatrix, multiplyVectorMatrix, type Matrix3 } from '../../src/utils/geometry/matrix';
import type { Vector3 } from '../../src/utils/geometry/vector';
import { formatFormula, reduceComposition, type Composition } from '../../src/utils/structure/composition';
import { createCrystal, createLattice, createSite } from '../../src/utils/structure/structure';
import { findElement } from '../../src/utils/tables/elements';
import { formatCount } from '../../src/utils/text/number-text';
import { convertToNumericId, listFormulaTerms, parseMaterialQuery } from './material-query';

export const MATERIALS_PROJECT = 'Materials Project';

export interface MaterialsProject {
  searchFormula(composition: Composition, signal: AbortSignal): Promise<SearchRow[]>;
  searchId(id: string, signal: AbortSignal): Promise<SearchRow[]>;
  load(id: string, signal: AbortSignal): Promise<StructureReply>;
}

export const vectorSchema = z.tuple([z.number(), z.number(), z.number()]);
export const latticeSchema = z
  .tuple([vectorSchema, vectorSchema, vectorSchema])
  .refine((vectors) => computeCellVolume(vectors) > 0);
export const elementSchema = z.string().refine((symbol) => findElement(symbol));

/** Alphabetical and divided by the common divisor, as OPTIMADE requires: TiO2 becomes O2Ti. */
export function formatReducedFormula(composition: Composition): string {
  return listFormulaTerms(reduceComposition(composition), Object.keys(composition).sort()).join('');
}

interface MaterialSummary {
  readonly id: string;
  readonly formula: string;
  readonly siteCount: number;
  readonly spaceGroup?: string;
  readonly energyAboveHullEv?: number | null;
}

export function createMaterialRow({
  id,
  formula,
  siteCount,
  spaceGroup,
  energyAboveHullEv,
}: MaterialSummary): SearchRow {
  const query = parseMaterialQuery(formula);
  const title = query.kind === 'formula' ? formatFormula(query.composition) : formula;
  const stability =
    energyAboveHullEv === 0 ? 'stable' : energyAboveHullEv && `${energyAboveHullEv.toFixed(3)} eV/atom above hull`;
  const preview = [title, spaceGroup, formatCount(siteCount, 'site'), stability].filter(Boolean).join(' · ');
  return { id: convertToNumericId(id), title, preview, source: 'materials-project' };
}

/** The cell is usually primitive, so it is written in P1. The licence asks for the credit in the file. */
export function createMaterialCif(
  id: string,
  vectors: Matrix3,
  atoms: readonly { element: string; cartesianPosition: Vector3 }[],
): StructureReply {
  const toFractional = invertMatrix(vectors);
  const sites = atoms.map(({ element, cartesianPosition }, index) =>
    createSite(index, element, wrapPosition(multiplyVectorMatrix(cartesianPosition, toFractional))),
  );
  const credit = `# ${MATERIALS_PROJECT}, ${id}. Licence: CC BY 4.0, https://creativecommons.org/licenses/by/4.0/\n`;
  return { format: 'cif', text: credit + writeCif(createCrystal(createLattice(vectors), sites), id) };
}
