/** Hermann–Mauguin symbols in the spellings of databases and programs. */
import { SPACE_GROUP_SETTINGS, type SpaceGroupSetting } from '../../symmetry/space-groups';

/** ICSD's suffixes S and Z are the origin choices 1 and 2. */
const CHOICES_BY_SUFFIX: Readonly<Record<string, string>> = { s: '1', z: '2', h: 'H', r: 'R' };
const SUFFIX_PATTERNS = [
  /\s*[({[]\s*([hr])(?:exagonal|hombohedral)[a-z ]*[)}\]]$/,
  /:\s*([12hr])\w*$/,
  /[({]?\s*(?:origin|setting|o)\D*([12])\s*[)}]?$/,
  /\s*([szhr])r?$/,
];
const MAX_SYMBOL_LENGTH = 80;

let settingsBySpelling: Map<string, SpaceGroupSetting[]> | undefined;

function compactSymbol(symbol: string): string {
  return symbol.toLowerCase().replace(/[\s_(){}$]/g, '');
}

function listSpellings({ crystalSystem, hmSetting, hmShort, hmFull }: SpaceGroupSetting): string[] {
  const symbol = hmSetting.split(':')[0];
  const terms = symbol.split(' ');
  // The short monoclinic symbol of the table names the standard setting, whichever this one is.
  if (crystalSystem === 'monoclinic') return [symbol, terms.filter((term) => term !== '1').join('')];
  const fullWithOldGlide = hmFull.split(' ').map((term, index) => term.replace('e', terms[index] ?? 'e'));
  const spellings = [symbol, hmShort, hmFull, fullWithOldGlide.join('')];
  // Before 1983 the cubic groups had no bar on the 3: Fm3m.
  return crystalSystem === 'cubic' ? [...spellings, ...spellings.map((text) => text.replace('-3', '3'))] : spellings;
}

function indexSpellings(): Map<string, SpaceGroupSetting[]> {
  const index = new Map<string, SpaceGroupSetting[]>();
  for (const setting of SPACE_GROUP_SETTINGS) {
    for (const spelling of new Set(listSpellings(setting).map(compactSymbol))) {
      index.set(spelling, [...(index.get(spelling) ?? []), setting]);
    }
  }
  return index;
}

/** Keeps the settings with the origin choice `choice` ("1" or "2"), unless that leaves none. */
export function filterByOrigin(settings: readonly SpaceGroupSetting[], choice: string): readonly SpaceGroupSetting[] {
  const matches = settings.filter(({ hmSetting }) => /[12]/.test(choice) && hmSetting.endsWith(`:${choice}`));
  return matches.length > 0 ? matches : settings;
}

/**
 * Returns every setting that `symbol` can mean, in the order of the table. An R group gives both choices of axes
 * whatever its suffix, since the cell tells them apart and files mislabel them.
 */
export function findSettingsBySymbol(symbol: string): readonly SpaceGroupSetting[] {
  if (symbol.length > MAX_SYMBOL_LENGTH) return [];
  settingsBySpelling ??= indexSpellings();
  let text = symbol.toLowerCase().trim();
  let choice = '';
  const suffixMatch = SUFFIX_PATTERNS.map((pattern) => pattern.exec(text)).find((match) => match && match.index > 0);
  if (suffixMatch) {
    choice = CHOICES_BY_SUFFIX[suffixMatch[1]] ?? suffixMatch[1];
    text = text.slice(0, suffixMatch.index);
  }
  // The PDB writes H for R on hexagonal axes, and some programs put the bar after its digit.
  const spelling = compactSymbol(text.replace(/^h/, 'r').replace(/(\d)-(?=\s|$|[a-z])/, '-$1'));
  return filterByOrigin(settingsBySpelling.get(spelling) ?? [], choice);
}
