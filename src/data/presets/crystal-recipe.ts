/** The values of the New crystal form, the rules that link them, and the crystal that they describe. */
import { buildCellVectors, isCellDegenerate, type CellParameters } from '../../utils/geometry/cell';
import { createDisplaySettings, type DisplaySettings } from '../../utils/scene/display-settings';
import { convertToSubscripts, formatFormulaUnit } from '../../utils/structure/composition';
import { changeSpaceGroup } from '../../utils/structure/edits/change-lattice';
import { applyPatch } from '../../utils/structure/patch';
import { createCrystal, createLattice, createSite } from '../../utils/structure/structure';
import type { Crystal } from '../../utils/structure/types';
import { applyConstraints, getSettingConstraints, type CrystalSystem } from '../../utils/symmetry/crystal-system';
import { computeOrbit } from '../../utils/symmetry/orbit';
import {
  getStandardSetting,
  listOperations,
  listStandardSettings,
  SPACE_GROUP_SETTINGS,
  type SpaceGroupSetting,
} from '../../utils/symmetry/space-groups';
import { getElement } from '../../utils/tables/elements';
import type { Preset, PresetCompound } from './presets';

export interface CrystalRecipe {
  readonly preset: Preset;
  readonly elements: readonly string[];
  readonly setting: SpaceGroupSetting;
  /** Always satisfies the constraints of `setting`. */
  readonly cell: CellParameters;
}

/** The primitive group with the full symmetry of each system's lattice; P1 for triclinic. */
const DEFAULT_GROUP_NUMBERS: Record<CrystalSystem, number> = {
  triclinic: 1,
  monoclinic: 10,
  orthorhombic: 47,
  tetragonal: 123,
  trigonal: 164,
  hexagonal: 191,
  cubic: 221,
};

function getPresetSetting(preset: Preset): SpaceGroupSetting {
  const setting = SPACE_GROUP_SETTINGS.find(({ hmSetting }) => hmSetting === preset.setting);
  if (!setting) throw new Error(`no setting has hmSetting "${preset.setting}"`);
  return setting;
}

function createCompoundCell({ a, c = a }: PresetCompound, setting: SpaceGroupSetting): CellParameters {
  return applyConstraints({ a, b: a, c, alpha: 90, beta: 90, gamma: 90 }, getSettingConstraints(setting));
}

export function createRecipe(preset: Preset): CrystalRecipe {
  const [[key, compound]] = Object.entries(preset.compounds);
  const setting = getPresetSetting(preset);
  return { preset, elements: key.split(' ').filter(Boolean), setting, cell: createCompoundCell(compound, setting) };
}

/** A known compound also brings its lattice constants. */
export function changeRecipeElement(recipe: CrystalRecipe, index: number, symbol: string): CrystalRecipe {
  const elements = recipe.elements.map((element, elementIndex) => (elementIndex === index ? symbol : element));
  const compound = recipe.preset.compounds[elements.join(' ')];
  return { ...recipe, elements, cell: compound ? createCompoundCell(compound, recipe.setting) : recipe.cell };
}

export function changeRecipeSetting(recipe: CrystalRecipe, setting: SpaceGroupSetting): CrystalRecipe {
  const constraints = getSettingConstraints(setting);
  const cell = applyConstraints(recipe.cell, constraints);
  const rightAngledCell = applyConstraints({ ...cell, alpha: 90, beta: 90, gamma: 90 }, constraints);
  return { ...recipe, setting, cell: isCellDegenerate(cell) ? rightAngledCell : cell };
}

/** Chooses a group of `system` that leaves the preset's sites as they are, if there is one. */
export function changeRecipeSystem(recipe: CrystalRecipe, system: CrystalSystem): CrystalRecipe {
  const presetSetting = getPresetSetting(recipe.preset);
  if (presetSetting.crystalSystem === system) return changeRecipeSetting(recipe, presetSetting);
  const presetSiteCount = buildRecipeCrystal(createRecipe(recipe.preset)).sites.length;
  const groups = listStandardSettings().filter(({ crystalSystem }) => crystalSystem === system);
  const candidates = [getStandardSetting(DEFAULT_GROUP_NUMBERS[system]), ...groups.reverse()].map((setting) =>
    changeRecipeSetting(recipe, setting),
  );
  return (
    candidates.find((candidate) => countRecipeSites(candidate) === presetSiteCount) ?? candidates[candidates.length - 1]
  );
}

function countRecipeSites(recipe: CrystalRecipe): number | null {
  try {
    return buildRecipeCrystal(recipe).sites.length;
  } catch {
    return null;
  }
}

/** Throws a `DomainError` if the cell is degenerate, or the group puts two elements on one site. */
export function buildRecipeCrystal({ preset, elements, setting, cell }: CrystalRecipe): Crystal {
  const presetRecipe = createRecipe(preset);
  const operations = listOperations(presetRecipe.setting);
  // Orbits are found in the preset's own cell, where no typed length can bring two sites within the merge distance.
  const presetLattice = createLattice(buildCellVectors(presetRecipe.cell));
  const sites = preset.positions
    .flatMap((positions, index) =>
      positions
        .flatMap((position) => computeOrbit(position, operations, presetLattice))
        .map((position) => ({ element: elements[index], position })),
    )
    .map(({ element, position }, id) => createSite(id, element, position));
  const crystal = createCrystal(
    { ...createLattice(buildCellVectors(cell)), system: setting.crystalSystem, hallNumber: setting.hallNumber },
    sites,
  );
  if (setting === presetRecipe.setting || sites.length === 0) return crystal;
  return applyPatch(crystal, changeSpaceGroup(crystal, setting.hallNumber)).structure as Crystal;
}

export function suggestRecipeName({ preset, elements }: CrystalRecipe): string {
  const name = preset.compounds[elements.join(' ')]?.name;
  if (name) return name;
  if (elements.length === 1) return getElement(elements[0]).name;
  const { sites } = buildRecipeCrystal({ ...createRecipe(preset), elements });
  return convertToSubscripts(formatFormulaUnit(sites));
}

/** Returns the display settings that a crystal made from `preset` opens with. */
export function createPresetDisplay(preset: Preset, crystal: Crystal): DisplaySettings {
  const display = createDisplaySettings(crystal);
  return preset.hidesPolyhedra ? { ...display, showPolyhedra: false } : display;
}
