/** How a row of the online search is shown and named. */
import { convertToSubscripts } from '../utils/structure/composition';
import { findSettingsBySymbol } from '../utils/formats/crystal/hermann-mauguin';
import { formatSpaceGroupSymbol } from '../utils/symmetry/space-group-text';
import type { ProjectSource } from './projects/types';
import type { SearchRow, StructureSource } from './services/backend-contract';

const PREVIEW_SEPARATOR = ' · ';

export const SOURCE_NAMES: Record<StructureSource, string> = {
  pubchem: 'PubChem',
  'materials-project': 'Materials Project',
  cod: 'Crystallography Open Database',
};

export interface RowTexts {
  readonly title: string;
  readonly preview: string;
  readonly credit: string;
}

function formatCredit({ id, source }: SearchRow): string {
  if (source === 'pubchem') return `${SOURCE_NAMES[source]} · CID ${id}`;
  if (source === 'cod') return `${SOURCE_NAMES[source]} · ${id.replace('cod-', '')}`;
  return `${SOURCE_NAMES[source]} · ${id} · CC\u00A0BY\u00A04.0`;
}

/** Databases write "P 1 21/c 1" or "P42/mnm". Any other detail stays as it is. */
function formatCrystalDetail(detail: string): string {
  const [setting] = findSettingsBySymbol(detail);
  return setting ? formatSpaceGroupSymbol(setting) : detail;
}

/** The preview starts with the formula. Its counts become subscripts, and a charge such as "-2" stays as it is. */
export function formatRowTexts(row: SearchRow): RowTexts {
  const [formula, ...values] = row.preview.split(PREVIEW_SEPARATOR);
  // PubChem's only detail is the molar mass.
  const details =
    row.source === 'pubchem' ? values.map((molarMass) => `${molarMass} g/mol`) : values.map(formatCrystalDetail);
  const subscriptedFormula = formula.replace(/[A-Za-z)][\d.]+/g, convertToSubscripts);
  const credit = formatCredit(row);
  if (row.title === formula) return { title: subscriptedFormula, preview: details.join(PREVIEW_SEPARATOR), credit };
  return { title: row.title, preview: [subscriptedFormula, ...details].join(PREVIEW_SEPARATOR), credit };
}

/** A formula has many structures, so a material's name includes its ID. */
export function getProjectOrigin(row: SearchRow): { name: string; source: ProjectSource } {
  const { title } = formatRowTexts(row);
  if (row.source === 'pubchem') return { name: title, source: 'pubchem' };
  return { name: `${title} (${row.id})`, source: 'materials' };
}
