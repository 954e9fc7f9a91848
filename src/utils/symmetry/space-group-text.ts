/** Space groups as the user reads and types them. */
import { convertToSubscripts } from '../structure/composition';
import type { CrystalSystem } from './crystal-system';
import { listStandardSettings, SPACE_GROUP_SETTINGS, type SpaceGroupSetting } from './space-groups';

/** Returns the short symbol with subscripts for screw axes, such as "P2₁/c". A minus marks a digit with an overbar. */
export function formatSpaceGroupSymbol({ hmShort, hmSetting, crystalSystem }: SpaceGroupSetting): string {
  // Only the short symbol has the double glide e, and no group with it has a screw axis in that symbol.
  if (hmShort.includes('e')) return hmShort;
  return hmSetting
    .split(':')[0]
    .split(' ')
    .filter((part) => crystalSystem !== 'monoclinic' || part !== '1')
    .map((part) => part.replace(/^(\d)(\d)/, (_, order: string, screw: string) => order + convertToSubscripts(screw)))
    .join('');
}

export function formatSystemName(system: CrystalSystem): string {
  return system[0].toUpperCase() + system.slice(1);
}

/** Tells a setting from the others of its group. */
export function describeSetting(setting: SpaceGroupSetting): string {
  const { choice, crystalSystem, hmSetting } = setting;
  if (choice === 'H') return 'Hexagonal axes';
  if (choice === 'R') return 'Rhombohedral axes';
  const symbol = formatSpaceGroupSymbol(setting);
  if (crystalSystem === 'monoclinic') return `${symbol}, unique axis ${choice.replace('-', '')[0]}`;
  const origin = hmSetting.split(':')[1];
  const axes = crystalSystem === 'orthorhombic' && `${symbol}, axes ${choice.replace(/^\d/, '') || 'abc'}`;
  return [axes, origin && `${axes ? 'origin' : 'Origin'} choice ${origin}`].filter(Boolean).join(', ');
}

function foldSymbol(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/[\s_]/g, '').replace(/−/g, '-');
}

/** A symbol also matches without its overbars, as in the older Fm3m. */
function listNames({ number, hmShort, hmSetting }: SpaceGroupSetting): string[] {
  return [String(number), hmShort, hmSetting, hmShort.replace(/-/g, '')].map(foldSymbol);
}

/** Without a query, the groups of `system`. With one, the groups of any system whose number or symbol starts with it. */
export function searchSpaceGroups(query: string, system: CrystalSystem): SpaceGroupSetting[] {
  const text = foldSymbol(query);
  const groups = listStandardSettings();
  if (text === '') return groups.filter(({ crystalSystem }) => crystalSystem === system);
  // A symbol such as Pbnm or P21/n names a setting other than the standard one.
  const settings = [...groups, ...SPACE_GROUP_SETTINGS];
  const exactMatch =
    settings.find(({ hmShort }) => foldSymbol(hmShort) === text) ??
    settings.find((setting) => listNames(setting).includes(text));
  const prefixMatches = groups.filter((setting) => listNames(setting).some((name) => name.startsWith(text)));
  return [...new Set(exactMatch ? [exactMatch, ...prefixMatches] : prefixMatches)];
}
