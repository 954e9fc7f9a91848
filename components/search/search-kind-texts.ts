import type { SearchKind } from '../../src/hooks/useStructureSearch';
import { ICONS } from '../common/icons';

interface SearchKindTexts {
  readonly icon: string;
  readonly fieldLabel: string;
  readonly title: string;
  readonly introduction: string;
  readonly examples: readonly string[];
  readonly noMatchAdvice: string;
}

export const SEARCH_KIND_TEXTS: Record<SearchKind, SearchKindTexts> = {
  molecule: {
    icon: ICONS.molecule,
    fieldLabel: 'Name or PubChem CID',
    title: 'Find a molecule',
    introduction: 'Search PubChem by name or compound ID, and open the structure in 3D.',
    examples: ['aspirin', 'caffeine', '241'],
    noMatchAdvice: 'Check the spelling, or try the English name or the PubChem CID.',
  },
  material: {
    icon: ICONS.crystal,
    fieldLabel: 'Formula or material ID',
    title: 'Find a crystal',
    introduction: 'Search the Materials Project and the Crystallography Open Database by formula or ID.',
    examples: ['NaCl', 'SrTiO3', 'mp-149'],
    noMatchAdvice: 'Check the formula, such as SrTiO3, or try an ID such as mp-149.',
  },
};
